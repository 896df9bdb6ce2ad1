import MoreScreen from './MoreScreen.js';

export default { tabs: [{ order: 5, name: 'More', title: 'more.title', icon: 'grid', Screen: MoreScreen }] };
