import sharp from 'sharp';
import { BRAND } from '@linteau/core/brand.js';
import { test } from './support/fixtures.js';

const PHONE = { width: 390, height: 820 };
const WIDTH = 1800;

test.use({ viewport: PHONE, deviceScaleFactor: 2 });

// The French one is docs/screens.png.
test('five screens side by side', async ({ phone, page }) => {
  const { t } = phone;
  const shots = [];
  async function shoot(top) {
    await phone.byRole('progressbar', t('common.loading')).waitFor({ state: 'hidden' });
    await top?.evaluate((node) => node.scrollIntoView());
    shots.push(await phone.picture(`readme/${shots.length + 1}`));
  }

  await phone.signIn({ email: 'claire@erdre.example' });
  await shoot();
  await phone.openTab(t('properties.title'));
  await phone.openTab(t('properties.tabs.available'));
  await shoot();
  await phone.fill({ [t('properties.search')]: 'crebillon' });
  await phone.tap(/Graslin/);
  await shoot();
  for (const pane of ['publishing', 'estimate']) {
    await phone.openTab(t(`${pane}.title`));
    await shoot(phone.byRole('tab', t(`${pane}.title`)));
  }

  await page.goto('about:blank');
  await page.setContent(`<style>
    main { display: flex; gap: 28px; width: max-content; padding: 44px; background: ${BRAND.navy} }
    img { width: ${PHONE.width}px; border-radius: 24px }
  </style><main>${shots.map((shot) => `<img src="data:image/png;base64,${shot.toString('base64')}">`).join('')}</main>`);
  await sharp(await page.locator('main').screenshot())
    .resize(WIDTH)
    .png({ palette: true })
    .toFile(`.cache/screens/${phone.language}/readme/screens.png`);
});
