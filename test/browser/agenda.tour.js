import { test } from './support/fixtures.js';

test.beforeEach(({ phone }) => phone.signIn({ email: 'claire@erdre.example' }));

test('tasks', async ({ phone }) => {
  const { t } = phone;
  await phone.picture('agenda-today');
  await phone.text(t('tasks.due.week')).scrollIntoViewIfNeeded();
  await phone.picture('agenda-today-tasks');
  await phone.tap(t('tasks.finishNamed', { title: 'Récupérer le DPE' }));
  await phone.tap(t('tasks.bookNext'), 'switch');
  await phone.picture('task-finish');
  await phone.tap(t('common.close'));
  await phone.tap(t('form.leave'));
  await phone.tap(/^Le mandat n°/);
  await phone.picture('task');
  await phone.tap(t('tasks.postpone'));
  await phone.picture('task-postpone');
  await phone.tap(t('common.close'));
  await phone.back();
  await phone.openTab(t('more.title'));
  await phone.tap(t('tasks.title'));
  await phone.tap(t('calendar.wholeTeam'), 'checkbox');
  await phone.picture('tasks');
  await phone.tap(t('tasks.new'));
  await phone.picture('task-form');
});

test('calendar', async ({ phone }) => {
  const { t, page } = phone;
  await phone.openTab(t('calendar.title'));
  for (const view of ['month', 'week', 'day']) {
    await phone.tap(t(`periods.${view}`), 'radio');
    await phone.picture(`calendar-${view}`);
  }
  await phone.tap(t('calendar.bookAt', { time: '08:00' }));
  await phone.fill({ [t('moment.time', { field: phone.fieldName('start') })]: '11:30' });
  await phone.tap(phone.label('appointmentKind', 'valuation'), 'radio');
  await phone.picture('appointment-form');
  await phone.back();
  await phone.tap(t('form.leave'));
  await phone.tap(/Juliette Faure, 11:00/);
  await phone.picture('appointment');
  await phone.tap(t('calendar.outcomeTitle'));
  await phone.picture('appointment-outcome');
  await phone.tap(t('common.close'));

  const [slip] = await Promise.all([page.waitForEvent('popup'), phone.tap(t('calendar.printSlip'))]);
  await slip.waitForLoadState();
  await slip.pdf({ path: `.cache/screens/${phone.language}/viewing-slip.pdf`, preferCSSPageSize: true });
  await slip.close();
  await phone.tap(/Graslin/);
  await phone.openTab(t('calendar.appointments'));
  await phone.button(/· Nathalie Brossard/).scrollIntoViewIfNeeded();
  await phone.picture('appointments-of-property');
});

test('activity and phone sync', async ({ phone }) => {
  const { t } = phone;
  await phone.openTab(t('more.title'));
  await phone.tap(t('activity.title'));
  await phone.picture('activity');
  await phone.tap(t('activity.lists.viewings'));
  await phone.picture('activity-viewings');
  await phone.back();
  await phone.tap(t('periods.week'), 'radio');
  await phone.tap(t('periods.previous'));
  await phone.byRole('img', t('activity.trend', { title: t('activity.measures.calls') })).hover();
  await phone.page.mouse.down();
  await phone.picture('activity-week');
  await phone.page.mouse.up();
  await phone.tap(t('periods.dates'), 'radio');
  await phone.picture('activity-dates');
  await phone.tap(t('common.close'));
  await phone.back();
  await phone.tap(t('settings.title'));
  await phone.tap(new RegExp(`^${t('phoneSync.title')}`));
  await phone.flip('calendarAccess', 'denied');
  await phone.tap(t('phoneSync.calendar.label'), 'switch');
  await phone.tap(t('phoneSync.contacts.label'), 'switch');
  await phone.picture('phone-sync');
  await phone.tap(t('phoneSync.contacts.label'), 'switch');
  await phone.picture('phone-sync-removal');
});
