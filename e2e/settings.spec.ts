import { expect } from '@playwright/test';

import { attemptsFor, saved } from '../test/saved';
import { DAY, dayFromStart, START, test } from './driver';

const scheduled = (app) =>
  expect.poll(async () => (await app.stored('dev.controls')).state.scheduledReminder);

test('onboarding keeps the branch, the exam date and the reminder', async ({ app }) => {
  await app.open();
  await app.tap('Continue');
  await app.pick('Coast Guard');
  await app.tap('Continue');
  await app.fill('Exam date', dayFromStart(12));
  await app.tap('Continue');
  await app.role('switch', 'Daily reminder').click();
  await app.tap('Get started');
  await app.tap('12 days to exam');
  await app.sees('needs AFQT 32');
  await scheduled(app).toBe('19:00');
  await app.tap('Education');
  await app.pick(/^GED/);
  await app.sees('GED · needs AFQT 50');
});

test('a typed date counts down to Today, then asks for a new one; a past date is refused', async ({
  app,
  page,
}) => {
  await app.open(saved());
  await app.tap('Set your exam date');
  await page.getByLabel('Exam date').pressSequentially('01082027');
  await app.fill('Exam date', dayFromStart(-3));
  await app.sees('Pick today or a later date.');
  await app.tap('Back');
  await app.sees('1 day to exam');
  await app.inDevPanel(() => app.tap('+1 day'));
  await app.sees('Exam: Today');
  await app.reopen(DAY);
  await app.sees('Exam date passed. Update it');
});

test('the reminder follows the last time set, and turns off when permission is taken away', async ({
  app,
}) => {
  await app.open(saved({ reminderOn: true }));
  await app.tap('Settings');
  for (const time of ['06:30', '12:00', '21:15']) await app.fill('Reminder time', time);
  await scheduled(app).toBe('21:15');
  await app.setInForeground(false);
  await app.inDevPanel(() => app.role('switch', 'Permission granted').click());
  await app.setInForeground(true);
  await expect(app.role('switch', 'Daily reminder')).not.toBeChecked();
  await expect(app.button('Open system settings')).toBeVisible();
  await scheduled(app).toBeUndefined();
});

test('the reset dialog holds focus, and a reset keeps only the unlock', async ({ app, page }) => {
  await app.open(
    saved(
      { unlocked: true, reminderOn: true },
      { attempts: attemptsFor({ AR: [90, 150] }, START) },
    ),
  );
  await app.tap('Settings');
  await app.tap('Reset progress');
  for (let press = 0; press < 5; press++) {
    await page.keyboard.press('Tab');
    await expect(app.role('dialog').locator(':focus')).toBeAttached();
  }
  await app.tap(/^Reset$/);
  await app.sees('Welcome to Muster');
  await scheduled(app).toBeUndefined();
  expect(await page.evaluate(() => Object.keys(localStorage).sort())).toEqual([
    'dev.controls',
    'profile',
  ]);
  expect(await app.stored('profile')).toEqual(saved({ unlocked: true, onboarded: false }).profile);
});

test('a job of another branch can be found and read without changing the target, then made it', async ({
  app,
}) => {
  await app.open(saved({ targetBranch: 'navy' }));
  await app.tab('Scores');
  await app.tap('Browse jobs');
  await app.tap('Branch');
  await app.pick('Army');
  await app.tap('Career field');
  await app.pick('Health care');
  await expect(app.button('11B')).toBeHidden();
  await app.fill('Search by code or title', ' 68w ');
  await app.tap('68W');
  expect(await app.stored('profile')).toMatchObject({ targetBranch: 'navy' });
  await app.tap('Make this my target');
  expect(await app.stored('profile')).toMatchObject({ targetBranch: 'army', targetJobCode: '68W' });
});

test('a failed save is shown, and nothing is lost once it is retried', async ({ app, page }) => {
  await app.open(saved());
  await app.tap('Quick Quiz');
  await page.evaluate(() => {
    const { setItem } = Storage.prototype;
    Storage.prototype.setItem = () => {
      throw new Error('The disk is full');
    };
    window.freeSpace = () => void (Storage.prototype.setItem = setItem);
  });
  await app.answer(true);
  await app.sees('could not be saved');
  await page.evaluate(() => window.freeSpace());
  await app.tap('Try again');
  await expect(app.text('could not be saved')).toBeHidden();
  expect(await app.stored('attempts')).toHaveLength(1);
});
