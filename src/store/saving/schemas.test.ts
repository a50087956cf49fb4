import { bank } from '@/content/bank';

import { idsIn, newPhone } from '../../../test/phone';

const [first, second] = idsIn('AR', 2);
// Late on January 6 in New York.
const at = '2027-01-07T03:00:00.000Z';

const attempt = { sessionId: 'quiz', answeredAt: at, timeMs: 9000 };
const session = { currentIndex: 0, startedAt: at, flagged: [], scoreCorrect: 0 };
const requiredProfile = {
  reminderOn: true,
  reminderTime: '07:30',
  streakCount: 4,
  unlocked: true,
  onboarded: true,
};

/** The data model with none of the optional fields that the app adds. */
const plain = {
  attempts: [
    { ...attempt, id: 'one', questionId: first, chosenIndex: 1, correct: true },
    { ...attempt, id: 'two', questionId: second, chosenIndex: null, correct: false },
  ],
  sessions: ['quiz', 'drill', 'mistakes', 'bookmarks'].map((mode) => ({
    ...session,
    id: mode,
    mode,
    questionIds: [first, second],
    status: mode === 'quiz' ? 'submitted' : 'abandoned',
  })),
  mistakes: [{ questionId: second, addedAt: '2027-01-02T15:00:00Z', lastWrongAt: at }],
  bookmarks: [{ questionId: first, createdAt: at }],
  profile: {
    ...requiredProfile,
    targetBranch: 'army',
    targetJobCode: '68W',
    examDate: '2027-03-15',
    lastStudyDate: '2027-01-06',
    lastDailyQuizDate: '2027-01-06',
  },
};

const open = (data) =>
  newPhone(
    Object.fromEntries(Object.entries(data).map(([key, json]) => [key, JSON.stringify(json)])),
  ).launch();

test('five keys of plain JSON with no added fields load as they are', async () => {
  const app = await open(plain);

  expect(app.saved()).toEqual(plain);
  expect(app.get().storageTrouble).toBeUndefined();
});

test.each(Object.keys(plain))('%s loads without the other keys', async (key) => {
  expect((await open({ [key]: plain[key] })).get()[key]).toEqual(plain[key]);
});

test.each([
  ['goes on before its deadline', '2027-01-07T18:00:00.000Z', 'active', 0],
  ['is submitted after its deadline', '2027-01-07T06:27:00.000Z', 'submitted', 135],
])('an exam stored with no choices %s', async (_, deadlineAt, status, attempts) => {
  const { questionIds } = bank.form('A');
  const exam = { ...session, id: 'exam', mode: 'exam', formId: 'A', questionIds, deadlineAt };
  const app = await open({ sessions: [{ ...exam, status: 'active' }] });

  expect(app.session('exam')).toMatchObject({ ...exam, status });
  expect(app.get().attempts).toHaveLength(attempts);
});

test.each([
  ['targetBranch', 'starfleet'],
  ['targetJobCode', null],
  ['examDate', '2027-02-30'],
  ['examDate', 'tomorrow'],
  ['scoreGoal', { lineCode: 'GT', min: '110' }],
  ['scoreSheet', { date: '2027-01-02', scores: { XX: 50 } }],
])('a profile whose %s is %j loses only that field', async (field, value) => {
  const app = await open({ profile: { ...requiredProfile, [field]: value } });

  expect(app.get().profile).toEqual(requiredProfile);
});

test.each(['true', 1, {}])('an unlock stored as %j does not unlock', async (unlocked) => {
  const app = await open({ profile: { ...requiredProfile, unlocked } });

  expect(app.get().profile).toEqual({ ...requiredProfile, unlocked: false });
});
