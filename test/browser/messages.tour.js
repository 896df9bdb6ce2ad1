import { test } from './support/fixtures.js';

test.beforeEach(({ phone }) => phone.signIn({ email: 'claire@erdre.example' }));
const starting = (text) => new RegExp(`^${text}`);

test('messages', async ({ phone }) => {
  const { t, label, fieldName } = phone;
  await phone.openTab(t('more.title'));
  await phone.tap(t('messages.title'));
  await phone.picture('messages');
  await phone.tap(starting(t('letters.title')));
  await phone.picture('messages-to-post');
  await phone.back();
  await phone.openTab(label('messageStatus', 'failed'));
  await phone.tap(/Fax/);
  await phone.picture('messages-failed');
  await phone.back();

  await phone.tap(t('compose.title'));
  await phone.tap(fieldName('templateId'));
  await phone.picture('messages-pick-template');
  await phone.tap(/^Appel manqué/);
  await phone.tap(fieldName('contactIds'));
  await phone.tap(t('contacts.buyers'), 'radio');
  for (const name of [/Antoine Morel/, /François Garnier/, /Aïssatou Diallo/]) await phone.tap(name, 'checkbox');
  await phone.picture('messages-recipients');
  await phone.tap(t('common.done'));
  await phone.picture('messages-compose');
  await phone.tap(t('compose.preview'));
  await phone.picture('messages-preview');
});

test('templates and channels', async ({ phone }) => {
  const { t } = phone;
  await phone.tap(t('settings.title'));
  await phone.tap(starting(t('templates.title')));
  await phone.picture('templates');
  await phone.tap(/^Alerte nouveau bien/);
  await phone.picture('templates-form');
  await phone.tap(t('compose.insert'));
  await phone.picture('templates-placeholders');
  await phone.tap(t('common.close'));
  await phone.back();
  await phone.back();

  await phone.tap(starting(t('channels.title')));
  await phone.picture('channels');
  await phone.tap(t('channels.sms.test'));
  await phone.picture('channels-sms-test');
  await phone.tap(t('common.close'));
  for (const channel of ['email', 'fax']) {
    await phone.tap(t(`channels.${channel}.setUp`));
    await phone.picture(`channels-${channel}`);
    await phone.back();
  }
  await phone.tap(t('channels.sms.title'));
  await phone.picture('channels-sms');
  await phone.tap(t('channels.otherGateway'), 'radio');
  await phone.input(phone.fieldName('unicodeFields')).scrollIntoViewIfNeeded();
  await phone.picture('channels-sms-other');
});

test('the seller report, and a contact’s messages', async ({ phone }) => {
  const { t } = phone;
  const toTop = (locator) => locator.evaluate((node) => node.scrollIntoView());
  await phone.openTab(t('properties.title'));
  await phone.fill({ [t('properties.search')]: 'crebillon' });
  await phone.tap(/Graslin/);
  await phone.openTab(t('reports.title'));
  await phone.sees(t('reports.sendNow'));
  await toTop(phone.byRole('tab', t('reports.title')));
  await phone.picture('report');
  await phone.tap(new RegExp(t('reports.byHand')));
  await phone.picture('report-past');
  await phone.tap(t('common.close'));
  await phone.back();

  await phone.openTab(t('contacts.title'));
  await phone.fill({ [t('contacts.search')]: 'faure' });
  await phone.tap(/^Juliette Faure/);
  await phone.tap(t('replies.log'));
  await phone.picture('messages-log-reply');
  await phone.tap(t('common.close'));
  await phone.openTab(t('messages.title'));
  await toTop(phone.button(/Votre visite/));
  await phone.picture('messages-of-contact');
});
