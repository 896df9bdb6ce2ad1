import HistoryPane from './HistoryPane.js';
import { HISTORY_KINDS } from './kinds.js';

const TAB = { order: 90, name: 'history', title: 'history.title', Pane: HistoryPane };

export default { propertyTabs: [TAB], contactTabs: [TAB], historyKinds: HISTORY_KINDS };
