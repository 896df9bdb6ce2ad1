import ActivityScreen from './ActivityScreen.js';

export default {
  screens: { Activity: ActivityScreen },
  moreTiles: [
    {
      order: 80,
      title: 'activity.title',
      hint: 'activity.hint',
      icon: 'stats-chart-outline',
      tone: 'green',
      managersOnly: true,
      opens: ['Activity'],
    },
  ],
};
