import { expect } from '@playwright/test';

import { saved } from '../test/saved';
import { MINUTE, test } from './driver';

test.beforeEach(async ({ app }) => {
  await app.open(saved());
  await app.button('Quick Quiz').dblclick();
});

async function drag(page, locator, [right, down]) {
  await locator.hover();
  const { x, y, width, height } = await locator.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + right, y + height / 2 + down, { steps: 8 });
  await page.mouse.up();
}

test('Check tapped twice, 80 ms apart, makes one attempt and leaves the explanation up', async ({
  app,
  page,
}) => {
  await app.choose(false);
  await app.button('Check').hover();
  await page.clock.install();
  await page.clock.pauseAt(Date.now() + MINUTE);
  for (const wait of [80, 1000]) {
    await page.mouse.down();
    await page.mouse.up();
    await page.clock.runFor(wait);
  }
  await app.sees(/^Why not [A-D]$/);
  expect(await app.stored('attempts')).toHaveLength(1);
  expect(await app.stored('sessions')).toHaveLength(1);
});

test('a session goes on from question 3 after a rotation, a theme change and a kill', async ({
  app,
  page,
}) => {
  for (const right of [true, false]) {
    await app.answer(right);
    await app.tap('Next');
  }
  const third = await app.choose(true);
  await page.setViewportSize({ width: 844, height: 390 });
  await page.emulateMedia({ colorScheme: 'dark' });
  await expect(app.role('radio').nth(third.correctIndex)).toBeChecked();
  await app.reopen();
  await app.tap('Resume Quick Quiz · question 3 of 10');
  expect((await app.finish())[0]).toBe(third);
  await app.sees(/^9 of 10$/);
});

test('ten minutes with the phone locked add nothing to an answer’s time', async ({ app }) => {
  await app.choose(true);
  await app.setInForeground(false);
  await app.inDevPanel(() => app.tap('+10 min'));
  await app.setInForeground(true);
  await app.tap('Check');
  await app.tap('Next');
  await app.inDevPanel(() => app.tap('+10 min'));
  await app.answer(true);
  const [away, present] = await app.stored('attempts');
  expect(away.timeMs).toBeLessThan(10 * MINUTE);
  expect(present.timeMs).toBeGreaterThanOrEqual(10 * MINUTE);
});

test('a swipe lowers and raises the explanation, and Next stays in view', async ({ app, page }) => {
  await app.answer(false);
  await app.sees(/^Why not/);
  await page.emulateMedia({ reducedMotion: 'no-preference' });
  const ownNote = app.text(/^Why not [A-D]$/);
  await drag(page, app.role('alert'), [0, 150]);
  await expect(ownNote).not.toBeInViewport();
  await expect(app.button('Next')).toBeInViewport({ ratio: 1 });
  await drag(page, app.role('alert'), [0, -150]);
  await expect(ownNote).toBeInViewport();
});

test('the lesson opens from the explanation and returns to the same place', async ({ app }) => {
  const question = await app.answer(true);
  await app.tap('Read the lesson');
  await app.sees('The usual trap');
  await app.tap('Back to the question');
  expect(await app.question()).toBe(question);
  await expect(app.role('alert')).toHaveText('Correct');
});

test('the scratch pad draws beside the question, undoes and clears', async ({ app, page }) => {
  await app.role('switch', 'Scratch pad').click();
  const paper = app.role('img', 'Drawing area');
  const strokes = (count) =>
    expect(paper.locator('path')).toHaveAttribute('d', new RegExp(`^(M[^M]+L[^M]+){${count}}$`));
  for (const move of [
    [80, 30],
    [-60, 50],
    [10, -70],
  ])
    await drag(page, paper, move);
  await strokes(3);
  await expect(app.byId(/^question-/)).toBeInViewport();
  await app.tap('Undo');
  await strokes(2);
  await app.tap('Clear');
  await strokes(0);
});

test('a whole quiz can be done by keyboard', async ({ app, page }) => {
  async function press(label, key) {
    await expect(async () => {
      await page.keyboard.press('Tab');
      expect(await page.evaluate(() => document.activeElement.ariaLabel ?? '')).toMatch(label);
    }).toPass({ intervals: [0], timeout: 30_000 });
    await page.keyboard.press(key);
  }
  for (let question = 0; question < 10; question++) {
    await press(/^B\. /, question % 2 ? 'Enter' : 'Space');
    await press(/^Check$/, 'Enter');
    await expect(app.role('alert')).toHaveText(/^(Correct|Incorrect)/);
    await press(/^(Next|Finish)$/, 'Space');
  }
  await app.sees('Quick Quiz summary');
});
