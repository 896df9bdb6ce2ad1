export default {
  today: {
    title: ['Today', 'Aujourd’hui'],
    greeting: ['Hello, {{name}}', 'Bonjour {{name}}'],
    outOfDate: [
      'This page was last loaded on {{date}}. Today’s appointments may be in the Calendar.',
      'Cette page date du {{date}}. Les rendez-vous du jour se trouvent peut-être dans l’Agenda.',
    ],
    add: {
      property: ['Property', 'Bien'],
      contact: ['Contact', 'Contact'],
      appointment: ['Booking', 'RDV'],
    },
    start: {
      title: ['Getting started', 'Pour bien démarrer'],
      agency: ['Complete the agency’s details', 'Compléter la fiche de l’agence'],
      agencyHint: [
        'Your fee schedule, which ads need, and your next mandate number.',
        'Votre barème, exigé dans les annonces, et votre prochain numéro de mandat.',
      ],
      team: ['Invite your team', 'Inviter votre équipe'],
      teamHint: [
        'Before importing, so that each keeps their clients.',
        'Avant l’import, pour que chacun garde ses clients.',
      ],
      files: ['Import your files', 'Importer vos fichiers'],
      filesHint: [
        'The contacts and stock of your former software.',
        'Les contacts et les biens de votre ancien logiciel.',
      ],
      property: ['Add a property', 'Ajouter un bien'],
      propertyHint: ['A price and an address are enough to begin.', 'Un prix et une adresse suffisent pour commencer.'],
      mandate: ['Enter its mandate', 'Inscrire son mandat'],
      mandateHint: ['It takes the next number in your register.', 'Il prend le numéro suivant de votre registre.'],
      search: ['Add a buyer and their search', 'Ajouter un acquéreur et sa recherche'],
      searchHint: ['Matches and alerts follow by themselves.', 'Rapprochements et alertes suivent tout seuls.'],
    },
  },
};
