import { expect } from '@playwright/test';

import { saved } from '../test/saved';
import { DAY, dayFromStart, test } from './driver';

const isMath = ({ domain }) => domain === 'AR' || domain === 'MK';

async function takeTopicStep(app) {
  await app.tap(/^Today’s step .* The most to gain/i);
  await app.sees('Worked example');
  await app.tap('Practice this');
  const questions = await app.finish();
  await app.tap('Done');
  await app.sees('Done for today');
  return questions;
}

test('three weeks to reach AFQT 50 with weak math', async ({ app }) => {
  await app.open(saved({ unlocked: true, targetBranch: 'air-force', examDate: dayFromStart(21) }));
  await app.tap(/Goal 31$/);
  await app.fill('AFQT to reach', '150');
  await app.tap('Set goal');
  await app.sees('Enter a whole number from 1 to 99.');
  await app.fill('AFQT to reach', ' 50 ');
  await app.tap('Set goal');

  await app.tap(/Placement check/);
  await app.finish((index, question) => (isMath(question) ? index % 3 === 0 : index < 16));
  await app.tap('Done');
  await app.tab('Scores');
  await app.sees(
    /^Get \d more right in every 10 in .*(Arithmetic|Mathematics).* That opens \d+ more jobs\.$/,
  );

  await app.reopen(DAY);
  const drilled = await takeTopicStep(app);
  expect(drilled.every((question) => isMath(question) && question.topic === drilled[0].topic)).toBe(
    true,
  );

  await app.reopen(9 * DAY);
  await app.tap(/Test-day rehearsal With 11 days to go/);
  await app.tap('Start · up to 122 minutes');
  for (const [domain, count] of Object.entries({ AR: 15, WK: 15, PC: 10, MK: 15 })) {
    await app.tap('Start the clock');
    await expect(app.button(/Previous|Back/)).toBeHidden();
    for (let number = 0; number < count; number++) {
      const question = await app.choose(true);
      expect([question.domain, drilled.includes(question)]).toEqual([domain, false]);
      await app.tap('Next');
    }
  }
  await app.sees(/per question, of 3:40 allowed\. Finished in time\./);
  await app.tap('Back');
  await app.tab('Scores');
  await app.sees('These scores reach your goal.');

  await app.reopen(5 * DAY);
  await app.sees('Full exam: Form A');
});

test('a retaker with GT 104 who needs 110', async ({ app }) => {
  await app.open(saved({ unlocked: true, targetBranch: 'army' }));
  await app.tab('Scores');
  await app.tap('Enter real scores');
  for (const [field, text] of Object.entries({ AR: ' 50 ', MK: '48', VE: '540' }))
    await app.fill(field, text);
  await app.tap('Save scores');
  await expect(app.role('alert')).toHaveText([
    'Enter the date of the test.',
    'Enter a whole number from 10 to 90.',
  ]);
  await app.fill('Test date', '2026-12-20');
  await app.fill('VE', '54');
  await app.tap('Save scores');
  await expect(app.byId('afqt')).toHaveText('54');
  await app.sees('Earliest retest: January 20, 2027');

  await app.tap('Change goal');
  await app.tap('Score: AFQT');
  await app.pick(/^GT/);
  await app.fill('GT to reach', '110');
  await app.tap('Set goal');
  await app.sees('GT short by 6');
  await app.sees('Get 1 more right in every 10 in Arithmetic Reasoning and Word Knowledge.');

  await app.tap('What if?');
  await expect(app.byId('what-if-GT')).toHaveText('GT104');
  await app.tap('Raise Arithmetic Reasoning');
  await app.tap('Raise Word Knowledge');
  await expect(app.byId('what-if-GT')).toHaveText('GT113 +9');

  await app.reopen();
  await expect(app.button(/Start 104 Now 104 Goal 110/)).toBeVisible();
  const [{ domain }] = await takeTopicStep(app);
  expect(['AR', 'WK']).toContain(domain);
});

test('a student with five minutes a day, who never pays', async ({ app }) => {
  await app.open();
  await app.tap('Skip');
  await app.tap(/Placement check/);
  const asked = await app.finish((index) => index % 4 > 0);
  expect([asked.length, new Set(asked.map(({ domain }) => domain)).size]).toEqual([20, 10]);
  await app.sees(/^early read$/);
  await app.sees('Readiness starts low');
  await app.pick('Marine Corps');
  await app.sees('Marine Corps line scores');

  for (const streak of [2, 3, 4]) {
    await app.reopen(DAY);
    const questions = await takeTopicStep(app);
    expect(questions.length).toBeLessThanOrEqual(8);
    await app.sees(`${streak} day streak`);
    asked.push(...questions);
  }
  expect(asked.filter(({ free }) => !free)).toEqual([]);
  await app.tab('Progress');
  await expect(app.role('img', /^Streak chart\. 4 days in a row/)).toBeVisible();
});
