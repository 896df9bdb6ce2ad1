import ActivityScreen from './ActivityScreen.js';
import CountedRecordsScreen from './CountedRecordsScreen.js';

export default {
  screens: { Activity: ActivityScreen, CountedRecords: CountedRecordsScreen },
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
