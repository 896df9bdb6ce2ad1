import GettingStarted from './GettingStarted.js';
import TodayScreen from './TodayScreen.js';

export default {
  tabs: [{ order: 1, name: 'Today', title: 'today.title', icon: 'sunny', Screen: TodayScreen }],
  todaySections: [{ order: 0, Section: GettingStarted }],
};
