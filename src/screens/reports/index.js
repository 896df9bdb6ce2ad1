import ReportPane from './ReportPane.js';

export default {
  propertyTabs: [{ order: 30, name: 'report', title: 'reports.title', Pane: ReportPane }],
  historyKinds: [{ kind: 'sellerReport.made', icon: 'stats-chart-outline', tone: 'gold', title: 'reports.made' }],
};
