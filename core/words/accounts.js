export default {
  refusals: {
    wrong_credentials: [401, 'Wrong e-mail or password.', 'E-mail ou mot de passe incorrect.'],
    agency_required: [403, 'Create or join an agency first.', 'Créez ou rejoignez d’abord une agence.'],
    already_member: [409, 'You already belong to an agency.', 'Vous appartenez déjà à une agence.'],
    register_started: [
      409,
      'The first number cannot change once the register has an entry.',
      'Le premier numéro ne peut plus changer une fois le registre commencé.',
    ],
  },
  problems: {
    not_six_digits: ['Enter the six digits from the e-mail', 'Saisissez les six chiffres reçus par e-mail'],
    not_an_invite_code: ['Enter the ten characters of the invite', 'Saisissez les dix caractères de l’invitation'],
    wrong_code: ['This code is wrong or has expired', 'Ce code est incorrect ou a expiré'],
    not_a_time_zone: ['Enter a zone like Europe/Paris', 'Saisissez un fuseau du type Europe/Paris'],
    already_in_team: ['This person is already in your team', 'Cette personne fait déjà partie de votre équipe'],
  },
  fields: {
    displayName: ['Full name', 'Prénom et nom'],
    password: ['Password', 'Mot de passe'],
    code: ['Code', 'Code'],
    role: ['Role', 'Rôle'],
    timeZone: ['Time zone', 'Fuseau horaire'],
    language: ['Language', 'Langue'],
    firstMandateNumber: ['First mandate number', 'Premier numéro de mandat'],
    feeScheduleUrl: ['Link to the fee schedule', 'Lien vers le barème d’honoraires'],
    websiteUrl: ['Website', 'Site internet'],
    legalName: ['Company name and form', 'Raison sociale et forme'],
    registration: ['Company registration (RCS)', 'Immatriculation (RCS)'],
    cardNumber: ['Professional card', 'Carte professionnelle'],
    guarantor: ['Financial guarantor', 'Garant financier'],
  },
  labels: {
    role: { agent: ['Agent', 'Agent'], manager: ['Manager', 'Responsable'] },
    language: { en: ['English', 'English'], fr: ['Français', 'Français'] },
  },
};
