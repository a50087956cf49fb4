import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

import { test } from './driver';
import { enlargeText, layoutFaults, settled } from './layout';
import { TOURS } from './tours';

const PHONE = { width: 390, height: 844 };

const DEVICES = {
  light: { viewport: PHONE, axe: true },
  dark: { viewport: PHONE, colorScheme: 'dark', axe: true },
  small: { viewport: { width: 320, height: 568 } },
  'large-text': { viewport: PHONE, textScale: 2 },
  tablet: { viewport: { width: 820, height: 1180 } },
  'tablet-wide': { viewport: { width: 1180, height: 820 } },
};

async function axeFaults(page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 160)}`));
}

/** Each stop also leaves its picture in out/screens. */
for (const [device, { viewport, colorScheme = 'light', axe, textScale }] of Object.entries(
  DEVICES,
)) {
  test.describe(`every screen holds: ${device}`, () => {
    test.use({ viewport, colorScheme });

    for (const [title, tour] of Object.entries(TOURS)) {
      test(title, async ({ app, page }) => {
        if (textScale) await enlargeText(page, textScale);
        await tour(app, async (name) => {
          await expect(app.role('heading').first()).toBeVisible();
          await settled(page);
          await page.screenshot({ path: `out/screens/${device}/${name}.png` });
          expect.soft(await layoutFaults(page), name).toEqual([]);
          if (axe) expect.soft(await axeFaults(page), name).toEqual([]);
        });
      });
    }
  });
}
