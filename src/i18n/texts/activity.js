export default {
  activity: {
    title: ['Activity', 'Activité'],
    hint: ['What the team has done', 'Les chiffres de l’équipe'],
    measures: {
      calls: ['Calls', 'Appels'],
      viewings: ['Viewings', 'Visites'],
      mandates: ['Mandates', 'Mandats'],
      sales: ['Sales', 'Ventes'],
      messages: ['Messages', 'Messages'],
    },
    comparedWith: ['In grey, the period before: {{period}}', 'En gris, la période précédente : {{period}}'],
    before: ['against {{total, number}}', 'contre {{total, number}}'],
    atThisStage: ['against {{total, number}} at this stage', 'contre {{total, number}} à ce stade'],
    steady: ['No change', 'Stable'],
    trend: ['{{title}}, running total', '{{title}}, cumul sur la période'],
    bar: [
      '{{title}}, {{label}}: {{value}} against {{compared}}',
      '{{title}}, {{label}} : {{value}} contre {{compared}}',
    ],
    chooseDates: ['Choose the dates', 'Choisir les dates'],
    show: ['Show', 'Afficher'],
    lists: {
      viewings: ['See the calendar', 'Voir l’agenda'],
      mandates: ['See the register', 'Voir le registre'],
      sales: ['See the signed deals', 'Voir les affaires signées'],
      messages: ['See the messages', 'Voir les messages'],
    },
  },
};
