import { expect } from '@playwright/test';

import { saved } from '../test/saved';
import { DAY, test } from './driver';

test.beforeEach(async ({ app }) => {
  await app.open(saved({ unlocked: true, targetBranch: 'army' }));
  await app.tab('Exam');
  await app.tap('Form A');
  await app.tap('Start exam');
});

test('a whole sitting, all right and submitted at once, is 135 of 135 and AFQT 99', async ({
  app,
}) => {
  test.slow();
  for (let number = 1; number <= 135; number++) {
    await app.choose(true);
    await app.tap(number < 135 ? 'Next' : 'Finish');
  }
  await app.tap('Submit');
  await app.sees(/^135 of 135$/);
  await expect(app.byId('afqt')).toHaveText('99');
  await app.tap('Back');
  await app.sees('Best 135 of 135');
  await app.tab('Scores');
  for (const text of ['Based on Form A, Jan 7', 'Range 96–99', 'These scores open 133 of 133.'])
    await app.sees(text);
});

test('answers can be flagged and changed, with no explanation until the review', async ({
  app,
}) => {
  const first = await app.choose(false);
  await app.role('switch', 'Flag to revisit').click();
  await expect(app.text(first.explanation)).toBeHidden();
  await app.tap('Next');
  await app.choose(false);
  await app.tap('All questions');
  await expect(app.button('Question 2, answered, current')).toBeVisible();
  await app.tap('Question 1, answered, flagged');
  expect(await app.choose(true)).toBe(first);
  await app.tap('All questions');
  await app.tap('Submit exam');
  await app.sees('You have 133 blank and 1 flagged.');
  await app.tap(/^Submit$/);
  await app.tap('Review answers');
  for (const filter of ['All 135', 'Wrong 1', 'Blank 133', 'Flagged 1']) await app.pick(filter);
  await app.tap('1 · Right');
  await app.sees(first.explanation);
  await app.role('switch', 'Bookmark').click();
  expect(await app.stored('bookmarks')).toMatchObject([{ questionId: first.id }]);
});

test('the clock loses the time that the phone is locked, and submits at zero', async ({ app }) => {
  await app.setInForeground(false);
  await app.inDevPanel(() => app.tap('+10 min'));
  await app.setInForeground(true);
  await expect(app.role('timer')).toContainText(/19[3-7]:\d\d/);
  await app.page.keyboard.press('`');
  await app.tap('+1 day');
  await app.sees('Time is up');
  await app.sees('Form A result');
});

test('an exam left at question 5 overnight is passed over by Scores and earns no day', async ({
  app,
}) => {
  for (let number = 1; number < 5; number++) {
    await app.choose(true);
    await app.tap('Next');
  }
  await app.reopen(DAY);
  await app.tap('Close');
  await app.sees('1 day streak');
  await app.tab('Scores');
  await app.sees('Form A ran out of time on Jan 7');
  await expect(app.text('Based on Form A')).toBeHidden();
});

test('one exam runs at a time, and a discarded one records nothing', async ({ app }) => {
  await app.choose(false);
  await app.tap('Leave');
  await app.tap('Keep running');
  await app.sees('In progress');
  await app.tap('Form B');
  await app.tap('Continue Form A');
  await app.reopen();
  await app.tap(/Continue Exam/);
  await app.tap('Leave');
  await app.tap('Discard');
  await app.sees('0 to review');
  await expect(app.button(/Continue Exam/)).toBeHidden();
  expect(await app.stored('attempts')).toBeNull();
  expect(await app.stored('sessions')).toMatchObject([{ status: 'abandoned' }]);
});
