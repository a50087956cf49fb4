import { expect } from '@playwright/test';

import { bank } from '@/content/bank';
import { DOMAINS } from '@/types/content';

import { saved } from '../test/saved';
import { attempt } from '../test/study';
import { dayFromStart, test } from './driver';

const OFFLINE = "Can't reach the store. Try again when online.";

async function atPaywall(app, controls) {
  await app.open(saved({ lastDailyQuizDate: dayFromStart(0) }), controls);
  await app.tap('Quick Quiz');
  await app.sees('You have used today’s free Quick Quiz.');
}

test('a purchase closes the Paywall and starts the quiz that was wanted', async ({ app }) => {
  await atPaywall(app, { storeDelayMs: 300 });
  await app.tap('Buy');
  await app.sees('1 / 10');
  await app.tap('Leave');
  await app.sees('10 questions in a few minutes');
});

test('a cancelled purchase changes nothing, and there is then nothing to restore', async ({
  app,
}) => {
  await atPaywall(app, { store: 'cancelled' });
  await app.tap('Buy');
  await expect(app.button('Buy')).toBeEnabled();
  await expect(app.role('alert')).toBeHidden();
  await app.tap('Restore purchase');
  await expect(app.role('alert')).toHaveText('No previous purchase found.');
});

test('a purchase that awaits approval unlocks by itself once it is approved', async ({ app }) => {
  await atPaywall(app, { store: 'pending' });
  await app.tap('Buy');
  await app.sees('waiting for approval');
  await app.tap('Close');
  await app.sees('Your next free one is tomorrow');
  await app.inDevPanel(() => app.role('switch', 'Account owns the unlock').click());
  await app.sees('10 questions in a few minutes');
});

for (const store of ['offline', 'silent']) {
  test(`Restore says that a store that is ${store} cannot be reached`, async ({ app, page }) => {
    await page.clock.install();
    await atPaywall(app, { store, owned: true });
    await app.tap('Restore purchase');
    await page.clock.runFor(16_000);
    await expect(app.role('alert')).toHaveText(OFFLINE);
    await expect(page.locator('[aria-busy=true]')).toHaveCount(0);
  });
}

test('once the free questions are spent, Scores says why it stays an early read', async ({
  app,
}) => {
  const free = DOMAINS.flatMap(bank.inDomain).filter((question) => question.free);
  await app.open(saved({}, { attempts: free.map((question) => attempt(question, true)) }));
  await app.tab('Scores');
  await app.sees('You have answered all the free ones');
  await app.tap('Get more questions');
  await app.tap('Buy');
  await app.tap('Drill the gaps');
  expect((await app.question()).free).toBe(false);
});
