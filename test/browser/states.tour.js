import { addFlat, addSeller } from '../support/records.js';
import { test } from './support/fixtures.js';

const READS = /\/api\/(?!auth|me$)/;
const STATES = {
  empty: () => {},
  loading: ({ page }) => page.route(READS, () => {}),
  failed: ({ page }) => page.route(READS, (route) => route.fulfill({ status: 500 })),
  offline: (phone) => phone.flip('airplane', 'on'),
};

// Each name is that of the texts which hold the screen's title.
const TABS = ['today', 'properties', 'contacts', 'calendar'];
const MODULES = 'tasks enquiries mandates deals prospecting sharing messages printing activity'.split(' ');
const SETTINGS =
  'team partners health portals website templates channels inbox adFeeds doNotContact imports privacy'.split(' ');
const PANES = {
  properties: ['matches', 'publishing', 'reports', 'estimate', 'enquiries'],
  contacts: ['matches', 'mandates', 'messages', 'offers'],
};

for (const [state, enter] of Object.entries(STATES)) {
  async function picture(phone, name, top) {
    if (state !== 'loading') await phone.byRole('progressbar', phone.t('common.loading')).waitFor({ state: 'hidden' });
    await top?.evaluate((node) => node.scrollIntoView());
    await phone.picture(`${state}/${name}`);
  }

  test(`${state} lists`, async ({ phone, people, page }) => {
    const titleOf = (name) => phone.t(`${name}.title`);
    // So that the phone has saved nothing when the state begins.
    await page.route(READS, (route) => route.abort());
    await phone.signIn(await people.newManager());
    await page.unroute(READS);
    await enter(phone);
    await page.reload();

    for (const name of TABS) {
      await phone.openTab(titleOf(name));
      await picture(phone, name);
    }
    await phone.openTab(titleOf('more'));
    for (const name of [...MODULES, ...SETTINGS]) {
      if (name === SETTINGS[0]) await phone.tap(titleOf('settings'));
      await phone.tap(new RegExp(`^${titleOf(name)}`));
      await picture(phone, name);
      await phone.back();
    }
  });

  test(`${state} tabs of a record`, async ({ phone, people }) => {
    const manager = await people.newManager();
    await Promise.all([addFlat(manager), addSeller(manager, { kind: 'both' })]);
    await phone.signIn(manager);
    const rows = { properties: /LT0001/, contacts: /^Hélène Marchand/ };
    for (const [list, row] of Object.entries(rows)) {
      await phone.openTab(phone.t(`${list}.title`));
      await phone.button(row).waitFor();
    }
    await enter(phone);

    for (const [list, panes] of Object.entries(PANES)) {
      await phone.openTab(phone.t(`${list}.title`));
      await phone.tap(rows[list]);
      for (const pane of panes) {
        const tab = phone.byRole('tab', phone.t(`${pane}.title`));
        await tab.click();
        await picture(phone, `${list}-${pane}`, tab);
      }
      await phone.back();
    }
  });
}

test('a change that waits, then conflicts', async ({ phone, people }) => {
  const { t } = phone;
  const manager = await people.newManager();
  const { id } = await addSeller(manager);
  await phone.signIn(manager);
  await phone.openTab(t('contacts.title'));
  await phone.fill({ [t('contacts.search')]: 'zzz' });
  await phone.sees(t('common.noResults'));
  await phone.picture('empty/search');
  await phone.tap(t('common.clear'));
  await phone.tap(/^Hélène Marchand/);
  await phone.flip('airplane', 'on');
  await phone.tap(t('common.edit'));
  await phone.fill({ [phone.fieldName('phone')]: '06 39 98 00 02' });
  await phone.tap(t('common.save'));
  await phone.sees(t('sync.pending'));
  await phone.picture('offline/edited');
  await phone.back();
  await phone.tap(t('sync.count', { count: 1 }));
  await phone.picture('offline/waiting');

  await manager.patch(`/contacts/${id}`, { phone: '06 39 98 00 03' });
  await phone.flip('airplane', '');
  await phone.tap(t('sync.now'));
  await phone.sees(t('sync.refused'));
  await phone.picture('offline/refused');
  await phone.tap(t('sync.fix'));
  await phone.picture('offline/conflict');
});
