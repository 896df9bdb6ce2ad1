const CREATED = { icon: 'add', tone: 'green', title: 'history.created' };
const CHANGED = { icon: 'create-outline', tone: 'blue', title: 'history.changed' };
const SEARCH = { icon: 'search-outline', tone: 'teal' };
const MANDATE = {
  icon: 'document-text-outline',
  tone: 'gold',
  detail: ({ number, note }, { t }) => [t('mandates.number', { number }), note].filter(Boolean).join(' · '),
};

export const HISTORY_KINDS = [
  { kind: 'property.created', ...CREATED },
  { kind: 'contact.created', ...CREATED },
  {
    kind: 'property.changed',
    ...CHANGED,
    resource: 'properties',
    detail: ({ reason }, { label }) => reason && label('changeReason', reason),
  },
  { kind: 'contact.changed', ...CHANGED, resource: 'contacts' },
  { kind: 'call.logged', icon: 'call-outline', tone: 'green', title: 'history.call', detail: ({ note }) => note },
  { kind: 'criteria.added', ...SEARCH, title: 'history.searchAdded' },
  { kind: 'criteria.changed', ...SEARCH, title: 'history.searchChanged' },
  { kind: 'criteria.removed', ...SEARCH, title: 'history.searchRemoved' },
  {
    kind: 'match.answered',
    icon: 'sparkles-outline',
    tone: 'purple',
    title: 'matches.one',
    detail: ({ state }, { label }) => label('matchState', state),
  },
  { kind: 'mandate.entered', ...MANDATE, title: 'history.mandateEntered' },
  { kind: 'mandate.started', ...MANDATE, title: 'history.mandateStarted' },
  { kind: 'mandate.amended', ...MANDATE, title: 'history.mandateAmended' },
  { kind: 'mandate.expired', ...MANDATE, tone: 'orange', title: 'history.mandateExpired' },
  { kind: 'mandate.cancelled', ...MANDATE, tone: 'red', title: 'history.mandateCancelled' },
];
