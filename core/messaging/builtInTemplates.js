import { LANGUAGES, sideOf } from '../language.js';

const HELLO = ['Hello {{ contact.name }},', 'Bonjour {{ contact.name }},'];
const DEAR = ['Dear Sir or Madam,', 'Madame, Monsieur,'];
const REGARDS = ['Kind regards,', 'Bien cordialement,'];
const FAITHFULLY = ['Yours faithfully,', 'Je vous prie d’agréer, Madame, Monsieur, mes salutations distinguées.'];

const paragraphs = (...pairs) => LANGUAGES.map((_, side) => pairs.map((pair) => pair[side]).join('\n\n'));
const asEmail = (subject, ...pairs) => ({ subject, body: paragraphs(HELLO, ...pairs, REGARDS) });
const onPaper = (subject, ...pairs) => ({ subject, body: paragraphs(DEAR, ...pairs, FAITHFULLY) });
const inWriting = (...texts) => ({ email: asEmail(...texts), letter: onPaper(...texts) });

/**
 * What a new agency starts with, by key and channel. One with a `purpose` is sent by a job, and cannot be deleted.
 * The agent's signature follows the text. Texts keep to the SMS alphabet, which has no ê or ç.
 */
const BUILT_IN = {
  alert: {
    purpose: 'alert',
    name: ['Property alert', 'Alerte nouveau bien'],
    email: {
      subject: ['New for you: {{ property.title }}', 'Nouveau pour vous : {{ property.title }}'],
      body: paragraphs(HELLO, [
        'This property matches your search. Tell me what you think of it, and I will gladly arrange a viewing.',
        'Ce bien correspond à votre recherche. Dites-moi ce que vous en pensez : j’organiserai volontiers une visite.',
      ]),
    },
  },
  firstFollowUp: {
    purpose: 'followUp',
    name: ['Follow-up after 30 days', 'Relance après 30 jours'],
    ...inWriting(
      ['How is your property search going?', 'Où en est votre projet immobilier ?'],
      [
        'It has been a few weeks since we last spoke, and I wanted to hear how your search is going.',
        'Quelques semaines ont passé depuis notre dernier échange, et je souhaitais prendre des nouvelles de votre recherche.',
      ],
      [
        'If your budget, your area or your timing has changed, just let me know, so that I only show you what suits you.',
        'Si votre budget, votre secteur ou votre calendrier a changé, dites-le-moi : je ne vous proposerai ainsi que des biens qui vous conviennent.',
      ],
    ),
    sms: {
      body: [
        'Hello, are you still looking for a property? Happy to talk it over. {{ agent.name }}, {{ agency.name }}',
        'Bonjour, votre recherche est-elle toujours d’actualité ? {{ agent.name }}, {{ agency.name }}',
      ],
    },
  },
  lastFollowUp: {
    purpose: 'followUp',
    name: ['Follow-up after 60 days', 'Relance après 60 jours'],
    ...inWriting(
      ['Are you still looking?', 'Votre recherche est-elle toujours d’actualité ?'],
      [
        'I have not heard from you for a while. Perhaps you have found your property, or put your plans off until later.',
        'Je n’ai pas eu de vos nouvelles depuis quelque temps. Peut-être avez-vous trouvé votre bien, ou remis votre projet à plus tard.',
      ],
      [
        'This is my last reminder. If you are still looking, one word from you and we will pick up where we left off.',
        'Ce message est ma dernière relance. Si vous cherchez toujours, un mot de votre part suffit pour reprendre là où nous en étions.',
      ],
    ),
    sms: {
      body: [
        'Hello, one last note: if you are still looking, I am here to help. {{ agent.name }}, {{ agency.name }}',
        'Bonjour, si vous cherchez toujours un bien, je reste à votre écoute. {{ agent.name }}, {{ agency.name }}',
      ],
    },
  },
  sellerReport: {
    purpose: 'sellerReport',
    name: ['Seller report', 'Compte rendu vendeur'],
    email: {
      subject: ['Report on your property: {{ property.title }}', 'Compte rendu pour votre bien : {{ property.title }}'],
      body: paragraphs(HELLO, [
        'Here is what happened {{ report.period }} for your property at {{ property.address }}. I would be glad to go through it with you.',
        'Voici le bilan {{ report.period }} pour votre bien situé {{ property.address }}. Je reste à votre disposition pour en parler.',
      ]),
    },
  },
  presentation: {
    name: ['Present a property', 'Présenter un bien'],
    email: asEmail(
      ['A property for you: {{ property.title }}', 'Un bien pour vous : {{ property.title }}'],
      [
        'I thought of you for this property: {{ property.title }}, at {{ property.price }} (ref. {{ property.reference }}). When would suit you for a viewing?',
        'J’ai pensé à vous pour ce bien : {{ property.title }}, proposé à {{ property.price }} (réf. {{ property.reference }}). Quand seriez-vous disponible pour le visiter ?',
      ],
      ['{{ property.legalMentions }}', '{{ property.legalMentions }}'],
    ),
  },
  afterViewing: {
    name: ['After a viewing', 'Après une visite'],
    email: asEmail(
      ['Your viewing: {{ property.title }}', 'Votre visite : {{ property.title }}'],
      [
        'Thank you for coming to the viewing. What did you make of it? Your impressions, good or bad, help me to refine your search.',
        'Merci pour votre visite. Qu’en avez-vous pensé ? Vos impressions, bonnes ou mauvaises, m’aident à affiner votre recherche.',
      ],
    ),
  },
  missedCall: {
    name: ['Missed call', 'Appel manqué'],
    sms: {
      body: [
        'Hello, I tried to reach you. When can I call you back? {{ agent.name }}, {{ agency.name }}',
        'Bonjour, j’ai essayé de vous joindre. Quand puis-je vous rappeler ? {{ agent.name }}, {{ agency.name }}',
      ],
    },
  },
  mandateThanks: {
    name: ['Thanks for a mandate', 'Remerciement pour un mandat'],
    letter: onPaper(
      ['Your property at {{ property.address }}', 'Votre bien situé {{ property.address }}'],
      [
        'Thank you for entrusting your property to {{ agency.name }}. I will be your contact from the first viewing to the signing.',
        'Je vous remercie d’avoir confié votre bien à {{ agency.name }}. Je vous accompagnerai de la première visite à la signature.',
      ],
      [
        'Every two weeks I will prepare a report on where it is advertised, on the viewings and on what visitors said.',
        'Tous les quinze jours, je préparerai un compte rendu de sa diffusion, des visites et de l’avis des visiteurs.',
      ],
    ),
  },
  privateSeller: {
    name: ['Letter to a private seller', 'Courrier à un vendeur particulier'],
    letter: onPaper(
      ['The sale of your property', 'La vente de votre bien'],
      [
        'I saw that you are selling your property yourself. {{ agency.name }} works with buyers in your area, and I would gladly give you a valuation, free and with no commitment.',
        'J’ai remarqué que vous vendiez votre bien vous-même. {{ agency.name }} accompagne des acquéreurs dans votre secteur, et je vous propose une estimation gratuite et sans engagement.',
      ],
      [
        'Your details come from your public ad, and serve only for this offer. You may ask us to show, correct or erase them, object to their use, or complain to the CNIL.',
        'Vos coordonnées proviennent de votre annonce publique et ne servent qu’à cette proposition. Vous pouvez nous demander d’y accéder, de les rectifier ou de les effacer, vous opposer à leur usage, ou saisir la CNIL.',
      ],
    ),
  },
  papersRequest: {
    name: ['Ask for papers', 'Demande de pièces'],
    fax: onPaper(
      ['Papers for {{ property.address }}', 'Pièces pour le bien situé {{ property.address }}'],
      [
        'To complete the file, could you send me the title deed, the latest property tax notice and the survey reports?',
        'Afin de compléter le dossier, pourriez-vous m’adresser le titre de propriété, le dernier avis de taxe foncière et les diagnostics ?',
      ],
    ),
  },
};

export const purposeOf = ({ builtIn }) => BUILT_IN[builtIn]?.purpose ?? 'manual';
export const isAutomatic = (template) => purposeOf(template) !== 'manual';

/** Each built-in template in each language, as the record that an agency gets. */
export const BUILT_IN_TEMPLATES = Object.entries(BUILT_IN).flatMap(([builtIn, { name, purpose, ...channels }]) =>
  Object.entries(channels).flatMap(([channel, { subject, body }]) =>
    LANGUAGES.map((language) => ({
      builtIn,
      channel,
      language,
      name: sideOf(name, language),
      subject: subject ? sideOf(subject, language) : null,
      body: sideOf(body, language),
    })),
  ),
);

/** The template of that key among these. A channel that has none of its own takes the letter's, else the e-mail's. */
export function pickBuiltIn(templates, { builtIn, channel, language }) {
  const on = (wanted) =>
    templates.find((one) => one.builtIn === builtIn && one.language === language && one.channel === wanted);
  return on(channel) ?? on('letter') ?? on('email');
}
