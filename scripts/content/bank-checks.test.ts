import forms from '@/content/data/forms.json';

import {
  checkContent,
  guessingFaults,
  inventoryFaults,
  nearDuplicateFaults,
  planFaults,
} from './bank-checks';
import { loadSubtest, namedSubtests } from './load';
import { isNumeric, isWorded } from './measures';
import { sampleQuestion, subtestOf } from './sample';

function edited(domain, edit) {
  const subtest = loadSubtest(domain);
  return { ...subtest, questions: edit(subtest.questions) };
}

const allWith = (changes) => (questions) =>
  questions.map((question) => ({ ...question, ...changes }));

describe('the whole bank', () => {
  test('passes every check, with its lessons and forms', () => {
    const subtests = namedSubtests([]);
    expect(subtests.flatMap(({ questions }) => questions)).toHaveLength(1310);
    expect(checkContent(subtests, forms.questionIds).faults).toEqual([]);
  });

  test('fails each kind of check once faults are planted in it', () => {
    const copies = Array.from({ length: 60 }, (_, index) =>
      sampleQuestion({ id: `AR-${900 + index}`, free: index === 0, workedSteps: ['6 × 7 = 48'] }),
    );
    const {
      questions: [pictured],
      geometry,
    } = loadSubtest('AO');
    const planted = {
      AR: edited('AR', (questions) => [...questions, ...copies]),
      AO: subtestOf([{ ...pictured, correctIndex: (pictured.correctIndex + 1) % 4 }], {
        geometry: { [pictured.id]: geometry[pictured.id], 'AO-999': geometry[pictured.id] },
      }),
      PC: { ...loadSubtest('PC'), lessons: [] },
    };
    const { faults } = checkContent(
      namedSubtests([]).map((subtest) => planted[subtest.domain] ?? subtest),
      { ...forms.questionIds, C: ['AR-900'] },
    );
    const unreported = [
      /^AR-900: false or unreadable equation/,
      /^AR-901: repeats AR-900/,
      /^AR-901: reuses a note of AR-900/,
      /^AO-001: picture \d is the key but does not fit/,
      /^AO-999: repeats AO-001/,
      /^PC: topic inference needs one lesson/,
      /^AR: the question count is 270, not 210/,
      /^The free count is 39, not 40/,
      /^The % of near duplicates/,
      /^The % of keys in position 4/,
      /^Form C: AR-900 is free/,
    ].filter((pattern) => !faults.some((fault) => pattern.test(fault)));
    expect(unreported).toEqual([]);
  });
});

describe('a subtest', () => {
  const choices = ['up', 'left', 'right', 'backward'];

  test('is checked alone without the forms and bank-wide shares', () => {
    expect(checkContent([loadSubtest('WK')], forms.questionIds).faults).toEqual([]);
  });

  test.each([
    ['PC', 'the question count is 139, not 140', (questions) => questions.slice(1)],
    ['WK', 'the free count is 0, not 6', allWith({ free: false })],
    ['WK', 'the % at difficulty 3 is 100, not 10 to 20', allWith({ difficulty: 3 })],
    [
      'GS',
      'the % won by the longest choice is 100, not 0 to 35',
      allWith({ choices, correctIndex: 3 }),
    ],
    [
      'GS',
      'the % won by the shortest choice is 100, not 0 to 35',
      allWith({ choices, correctIndex: 0 }),
    ],
  ])('fails when in %s %s', (domain, fault, edit) => {
    expect(planFaults(edited(domain, edit))).toContain(`${domain}: ${fault}`);
  });

  test.each(Object.entries({ MK: 10, EI: 25, AI: 10, SI: 25, MC: 50, AO: 100 }))(
    'needs figures: in %s, on %i in 100 questions',
    (domain, least) => {
      expect(planFaults(edited(domain, allWith({ imageAsset: undefined })))).toContainEqual(
        expect.stringContaining(`${domain}: the % with a figure is 0, not ${least}`),
      );
    },
  );

  test('has each id and each lesson once, and shows every figure', () => {
    const subtest = edited('WK', (questions) => [...questions, questions[0]]);
    const { questions, lessons } = subtest;
    expect(
      inventoryFaults({
        ...subtest,
        lessons: [...lessons, lessons[0]],
        figures: { spare: jest.fn() },
      }),
    ).toEqual([
      `${questions[0].id}: is the id of two questions`,
      `WK: topic ${lessons[0].topic} needs one lesson`,
      'WK: figure spare is never shown',
    ]);
  });
});

describe('guessing', () => {
  const BY_LENGTH = ['up', 'left', 'right', 'backward'];
  const SAME_LENGTH = ['oak', 'elm', 'ash', 'fir'];
  const NUMBERS = ['1', '2', '3', '4'];
  /** So many questions keyed at each position. */
  const keyed = (choices, counts) =>
    counts.flatMap((count, correctIndex) =>
      Array(count).fill(sampleQuestion({ choices, correctIndex })),
    );
  const faultsOf = (words, worded, numeric) =>
    guessingFaults([...keyed(words, worded), ...keyed(NUMBERS, numeric)]);

  test('may score from 20 to 30% by length or by rank', () => {
    expect(faultsOf(BY_LENGTH, [20, 25, 25, 30], [30, 25, 25, 20])).toEqual([]);
  });

  test.each([
    [19, 31],
    [31, 19],
  ])('may not score %i by the shortest choice or %i by the longest', (shortest, longest) => {
    expect(faultsOf(BY_LENGTH, [shortest, 25, 25, longest], [99, 99, 99, 99])).toEqual([
      `The % won by the longest choice is ${longest}, not 20 to 30`,
      `The % won by the shortest choice is ${shortest}, not 20 to 30`,
    ]);
  });

  test('may not score 19 or 31% by a number’s rank', () => {
    expect(faultsOf(SAME_LENGTH, [99, 99, 99, 99], [19, 31, 25, 25])).toEqual([
      'The % of numeric keys at rank 1 is 19, not 20 to 30',
      'The % of numeric keys at rank 2 is 31, not 20 to 30',
    ]);
  });

  test('may score only from 23 to 27% by position', () => {
    const counts = [22, 23, 27, 28];
    expect(faultsOf(SAME_LENGTH, counts, counts)).toEqual([
      'The % of keys in position 1 is 22, not 23 to 27',
      'The % of keys in position 4 is 28, not 23 to 27',
    ]);
  });

  test('treats the pictures of Assembling Objects as neither numbers nor words', () => {
    const { questions } = loadSubtest('AO');
    expect(questions.filter((question) => isNumeric(question) || isWorded(question))).toEqual([]);
  });
});

test.each([
  [200, []],
  [199, ['The % of near duplicates is 1.01, not 0 to 1: AR-1 is like AR-0']],
])('near duplicates are at most 1 in 100: one pair among %i gives %j', (length, faults) => {
  const questions = Array.from({ length }, (_, index) => sampleQuestion({ id: `AR-${index}` }));
  expect(
    nearDuplicateFaults(questions, [{ id: 'AR-1', original: 'AR-0', likeness: 'near' }]),
  ).toEqual(faults);
});
