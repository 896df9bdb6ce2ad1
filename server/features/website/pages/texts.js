import { say } from '@linteau/core/language.js';

const TEXTS = {
  ourListings: ['Our properties', 'Nos biens'],
  allListings: ['All our properties', 'Tous nos biens'],
  all: ['All', 'Tout'],
  anyType: ['Any type', 'Tous types'],
  more: ['More properties', 'Voir d’autres biens'],
  none: [
    'No property here for now. Do get in touch about what you are looking for.',
    'Aucun bien pour le moment. Contactez-nous pour nous confier votre recherche.',
  ],
  gone: ['This property is no longer on offer', 'Ce bien n’est plus proposé'],
  goneHint: ['It may have been sold, let or withdrawn.', 'Il a peut-être été vendu, loué ou retiré.'],
  feeSchedule: ['Fee schedule', 'Barème des honoraires'],
  photo: ['Photo {{number}} of {{count}}', 'Photo {{number}} sur {{count}}'],
  details: ['Details', 'Caractéristiques'],
  groundFloor: ['Ground floor', 'Rez-de-chaussée'],
  yes: ['Yes', 'Oui'],
  no: ['No', 'Non'],
  energy: ['Energy performance', 'Performance énergétique'],
  legal: ['Price and legal information', 'Prix et informations légales'],
  contact: ['Your contact', 'Votre contact'],
  write: ['Send an e-mail', 'Envoyer un e-mail'],
};

export const textsIn = (language) => (key, params) => say(TEXTS[key], language, params);
