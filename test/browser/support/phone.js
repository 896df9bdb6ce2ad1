import { expect } from '@playwright/test';
import { fieldName, label } from '@linteau/core/language.js';
import { TEST_PASSWORD } from '../../../dev/backend/people.js';
import { i18n } from '../../../src/i18n/index.js';
import { takePicture } from './pictures.js';

/** What a user can do and see. Names are whole texts, or patterns. Of several, the topmost sheet's is meant. */
export function phoneOn(page, language) {
  const t = i18n.getFixedT(language);
  const shown = (locator) => locator.filter({ visible: true }).and(page.locator(':not([aria-hidden=true] *)'));
  const byRole = (role, name) => page.getByRole(role, { name, exact: true }).last();

  const phone = {
    page,
    language,
    t,
    fieldName: (name) => fieldName(name, language),
    label: (group, value) => label(group, value, language),
    byRole,
    button: (name) => byRole('button', name),
    text: (text) => shown(page.getByText(text, { exact: true })).last(),
    input: (name) =>
      shown(page.getByLabel(name, { exact: true }))
        .and(page.locator('input, textarea'))
        .last(),
    tap: (name, role = 'button') => byRole(role, name).click(),
    openTab: (name) => phone.tap(name, 'tab'),
    back: () => phone.tap(t('common.back')),
    sees: (text) => expect(phone.text(text)).toBeVisible(),
    picture: (name) => takePicture(page, `${language}/${name}`),

    /** Types each value in the field of that label. */
    async fill(values) {
      for (const [name, value] of Object.entries(values)) await phone.input(name).fill(value);
    },

    async signIn({ email }) {
      await page.goto('/');
      await phone.fill({ [phone.fieldName('email')]: email, [phone.fieldName('password')]: TEST_PASSWORD });
      await phone.tap(t('entrance.signIn'));
      await expect(byRole('tab', t('today.title'))).toBeVisible();
    },

    /** Sets one of the development panel's switches. */
    flip: (name, value) =>
      page.evaluate(([key, text]) => localStorage.setItem(key, text), [`linteau-dev|${name}`, value]),

    async tapMap({ lat, lng }) {
      const map = byRole('group', t('map.label'));
      const { south, north, west, east } = JSON.parse(await map.getAttribute('data-bounds'));
      const { width, height } = await map.boundingBox();
      await map.click({
        position: { x: ((lng - west) / (east - west)) * width, y: ((north - lat) / (north - south)) * height },
      });
    },

    /** Taps a button that opens a picker, and picks `{name, mimeType, buffer}` files in it. */
    async pickFiles(button, files) {
      const [chooser] = await Promise.all([page.waitForEvent('filechooser'), phone.tap(button)]);
      await chooser.setFiles(files);
    },
  };
  return phone;
}
