export default {
  today: {
    title: ['Today', 'Aujourd’hui'],
    greeting: ['Hello, {{name}}', 'Bonjour {{name}}'],
    outOfDate: [
      'This page was last loaded on {{date}}. Today’s appointments may be in the Calendar.',
      'Cette page date du {{date}}. Les rendez-vous du jour se trouvent peut-être dans l’Agenda.',
    ],
    start: {
      title: ['Getting started', 'Pour bien démarrer'],
      property: ['Add a property', 'Ajouter un bien'],
      propertyHint: ['A price and an address are enough to begin.', 'Un prix et une adresse suffisent pour commencer.'],
      mandate: ['Enter its mandate', 'Inscrire son mandat'],
      mandateHint: ['It takes the next number in your register.', 'Il prend le numéro suivant de votre registre.'],
      search: ['Add a buyer and their search', 'Ajouter un acquéreur et sa recherche'],
      searchHint: ['Matches and alerts follow by themselves.', 'Rapprochements et alertes suivent tout seuls.'],
    },
  },
};
