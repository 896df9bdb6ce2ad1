import { isBuyer } from '@linteau/core/contacts.js';
import { BuyerMatches, NewMatches, PropertyMatches } from './MatchLists.js';
import MatchesScreen from './MatchesScreen.js';
import MatchingMapScreen from './MatchingMapScreen.js';

const TAB = { order: 10, name: 'matches', title: 'matches.title' };

export default {
  screens: { Matches: MatchesScreen, MatchingMap: MatchingMapScreen },
  propertyTabs: [{ ...TAB, Pane: PropertyMatches }],
  contactTabs: [{ ...TAB, Pane: BuyerMatches, when: isBuyer }],
  todayFigures: [
    {
      order: 3,
      title: 'matches.newCount',
      icon: 'sparkles-outline',
      tone: 'purple',
      count: ({ matchCount }) => matchCount,
      opens: ['Matches'],
    },
  ],
  todaySections: [{ order: 50, Section: NewMatches }],
};
