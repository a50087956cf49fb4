import { expect } from '@playwright/test';

import { SUBTEST_NAMES } from '@/content/names';

import { attemptsFor, saved } from '../test/saved';
import { DAY, MINUTE, START, test } from './driver';

const PAYWALL = 'Unlock all of Muster';
const OFFLINE = "Can't reach the store. Try again when online.";

/** On the curve these are WK 54, PC 53, AR 49.8 and MK 48.2, so VE 54, AR 50 and MK 48. */
const KNOWN_SCORES = attemptsFor(
  { WK: [8, 10], PC: [8, 10], AR: [31, 50], MK: [27, 50] },
  START - DAY,
);

test('acceptance 1: a fresh install, skipped, shows no readiness, a date prompt and streak 0', async ({
  app,
}) => {
  await app.open();
  await app.sees('not affiliated with');
  await app.tap('Continue');
  await app.pick('Army');
  await app.tap('Skip');
  await expect(app.byId('readiness')).toHaveText('—');
  await app.sees('Set your exam date');
  await app.sees('0 day streak');
  expect(await app.stored('profile')).toEqual(saved().profile);
});

test('acceptance 2: locked questions and Form A open the Paywall', async ({ app }) => {
  await app.open(saved());
  await app.tap('Drill by domain');
  await app.tap(/Word Knowledge/);
  await app.tap('204 questions locked');
  await app.sees('All 1,310 questions');
  await app.reopen();
  await app.tab('Exam');
  await app.tap('Form A');
  await app.sees(PAYWALL);
  await app.sees('Form A is part of the unlock.');
});

test('acceptance 3: a second free quiz opens the Paywall, until the next day', async ({ app }) => {
  await app.open(saved());
  await app.tap('Quick Quiz');
  expect((await app.finish()).map(({ free }) => free)).toEqual(Array(10).fill(true));
  await app.tap('Done');
  await app.tap('Quick Quiz');
  await app.sees(PAYWALL);
  await app.reopen(DAY);
  await app.tap('Quick Quiz');
  await app.sees('1 / 10');
});

test('acceptance 4: a miss is in Mistakes until it is answered correctly in a drill', async ({
  app,
}) => {
  await app.open(saved());
  await app.tap('Quick Quiz');
  const missed = await app.answer(false);
  await app.tap('Leave');
  await app.tap('Mistakes 1 to review');
  await app.sees('Practice 1 question');
  await app.tap('Back');
  await app.tab('Practice');
  await app.tap(new RegExp(SUBTEST_NAMES[missed.domain]));
  await app.tap('Start');
  expect(await app.answer(true)).toBe(missed);
  await app.tap('Leave');
  await app.tap('Back');
  await app.tap('Mistakes 0 to review');
  await app.sees('No misses to review.');
});

test('acceptance 5: a bookmark is listed, and a second tap removes it', async ({ app }) => {
  await app.open(saved());
  await app.tab('Practice');
  await app.tap(/Word Knowledge/);
  await app.tap('Start');
  const { stem } = await app.question();
  await app.role('switch', 'Bookmark').click();
  await app.tap('Leave');
  await app.tap('Back');
  await app.tap('Bookmarks 1 saved');
  await app.sees(stem);
  await app.role('switch', 'Bookmark').click();
  await app.sees('Tap the flag on any question.');
});

test('acceptance 6: the sheet has the explanation, every note and the worked steps', async ({
  app,
  page,
}) => {
  await app.open(saved());
  await app.tab('Practice');
  await app.tap(/Arithmetic Reasoning/);
  await app.tap('Start');
  const { explanation, distractorNotes, workedSteps } = await app.answer(false);
  const notes = distractorNotes.filter(Boolean);
  expect(notes).toHaveLength(3);
  for (const text of [explanation, ...notes, ...workedSteps]) {
    await expect(app.text(text).or(page.getByLabel(text)).first()).toBeVisible();
  }
});

test('acceptance 7: an exam reopened after its deadline is submitted, with blanks wrong', async ({
  app,
}) => {
  await app.open(saved({ unlocked: true }));
  await app.tab('Exam');
  await app.tap('Form A');
  await app.tap('Start exam');
  await app.choose(true);
  await app.reopen(208 * MINUTE);
  await app.tap('See result');
  await app.sees(/^1 of 135$/);
  await app.sees('134 questions left blank counted as wrong.');
  await app.reopen();
  await app.sees('134 to review');
  await expect(app.button(/Continue Exam/)).toBeHidden();
});

test('acceptance 8: the AFQT is the table’s percentile for 2·VE + AR + MK', async ({ app }) => {
  await app.open(saved({}, { attempts: KNOWN_SCORES }));
  await app.tab('Scores');
  await expect(app.byId('afqt')).toHaveText('54');
  for (const text of [
    'Range 48–60',
    'Category IIIA',
    /^practice estimate$/,
    'Based on 120 questions',
  ])
    await app.sees(text);
});

test('acceptance 9: a job that needs 110 is short by 6 at 104, and shows what feeds it', async ({
  app,
}) => {
  await app.open(saved({ targetBranch: 'army', targetJobCode: '18X' }, { attempts: KNOWN_SCORES }));
  await app.tab('Scores');
  await app.tap(/^18X .* GT short by 6/);
  await expect(app.role('dialog')).toContainText(
    /GT 104, needs 110.*short by 6.*Arithmetic Reasoning62%.*Word Knowledge80%.*Paragraph Comprehension80%/s,
  );
  await app.tap('Drill these');
  expect(new Set((await app.finish()).map(({ domain }) => domain))).toEqual(
    new Set(['AR', 'WK', 'PC']),
  );
});

test('acceptance 10: studying on days 1, 2 and 4 leaves a streak of 1', async ({ app }) => {
  await app.open(saved());
  for (const [daysLater, before, after] of [
    [0, 0, 1],
    [1, 1, 2],
    [2, 0, 1],
  ]) {
    await app.reopen(daysLater * DAY);
    await app.sees(`${before} day streak`);
    await app.tap('Quick Quiz');
    await app.answer(true);
    await app.tap('Leave');
    await app.sees(`${after} day streak`);
  }
});

test('acceptance 11: offline, Buy stays locked; after a purchase and a reinstall, Restore unlocks', async ({
  app,
  page,
}) => {
  await app.open(saved(), { store: 'offline' });
  await app.tab('Exam');
  await app.tap('Form A');
  await app.tap('Buy');
  await app.sees(OFFLINE);
  expect(await app.stored('profile')).toMatchObject({ unlocked: false });

  await app.inDevPanel(() => app.pick('purchased'));
  await app.tap('Reload the price');
  await app.tap(/Buy for \$9.99/);
  await app.sees('The clock never pauses');

  await page.keyboard.press('`');
  await app.tap('Reinstall');
  await app.tap('Skip');
  await app.tap('Settings');
  await app.sees('Unlock everything');
  await app.tap('Restore purchase');
  await app.sees('Everything is unlocked');
});

test('acceptance 12: readiness is a dash at 19 attempts and a number at 20', async ({ app }) => {
  await app.open(saved({}, { attempts: attemptsFor({ AR: [19, 19] }, START) }));
  await expect(app.byId('readiness')).toHaveText('—');
  await app.tab('Scores');
  await app.sees('Answer 20 questions to see estimates.');
  await app.tab('Home');
  await app.tap('Quick Quiz');
  await app.answer(true);
  await app.tap('Leave');
  await expect(app.byId('readiness')).toHaveText('11');
});
