import { label, say } from '../language.js';

/** Why a message is blocked, waits or failed. Each reads on after a colon. */
const REASONS = {
  noAddress: {
    email: ['no e-mail address', 'aucune adresse e-mail'],
    sms: ['no phone number', 'aucun numéro de téléphone'],
    letter: ['no postal address', 'aucune adresse postale'],
    fax: ['no fax number', 'aucun numéro de fax'],
  },
  noConsent: {
    email: ['no e-mail consent', 'pas de consentement aux e-mails'],
    sms: ['no SMS consent', 'pas de consentement aux SMS'],
  },
  unfilled: ['nothing to fill “{{detail}}” with', 'le champ « {{detail}} » est vide'],
  brokenTemplate: ['the template could not be filled in', 'le modèle n’a pas pu être rempli'],
  emptyText: ['the text comes out empty', 'le texte obtenu est vide'],
  tooLong: ['the text is too long', 'le texte est trop long'],

  draft: ['held until the property is available', 'en attente de la mise en vente du bien'],
  toPost: ['waiting to be printed and posted', 'à imprimer et à poster'],
  quota: [
    'today’s e-mail quota is used up, so it leaves tomorrow',
    'quota d’e-mails du jour atteint, envoi reporté à demain',
  ],
  dailyCap: [
    'five alerts have left today, so it leaves tomorrow',
    'cinq alertes sont parties aujourd’hui, envoi reporté à demain',
  ],
  quietHours: ['waiting for the permitted texting hours', 'en attente des horaires autorisés pour les SMS'],

  faxUnavailable: ['fax unavailable', 'fax indisponible'],
  smsUnavailable: ['no SMS gateway is set up', 'aucune passerelle SMS n’est configurée'],
  privateHost: ['the server’s address is on a private network', 'l’adresse du serveur appartient à un réseau privé'],
  unreachable: ['the server could not be reached ({{detail}})', 'serveur injoignable ({{detail}})'],
  refused: ['refused by the server ({{detail}})', 'refus du serveur ({{detail}})'],
  undelivered: ['the operator could not deliver it', 'l’opérateur n’a pas pu le remettre'],
  interrupted: ['sending was interrupted', 'l’envoi a été interrompu'],
  cancelled: ['cancelled before it left', 'annulé avant l’envoi'],
  answered: ['the buyer got in touch before it left', 'l’acquéreur s’est manifesté avant l’envoi'],
};

export function reasonText({ reason, detail }, channel, language) {
  const words = REASONS[reason];
  return say(words[channel] ?? words, language, {
    detail: reason === 'unfilled' ? label('placeholder', detail, language) : detail,
  });
}
