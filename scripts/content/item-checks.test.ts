import { lessonFaults, questionFaults } from './item-checks';
import { loadSubtest } from './load';
import { sampleQuestion, subtestOf } from './sample';

const [FIRST, SECOND, THIRD] = sampleQuestion().distractorNotes;
const note = (text) => ({ distractorNotes: [FIRST, SECOND, text, ''] });
const steps = (...workedSteps) => ({ workedSteps });

function faultsWith(changes) {
  const question = sampleQuestion(changes);
  return questionFaults(question, subtestOf([question]));
}

const algebraFaults = (choices, last = `That leaves ${choices[3]}.`) =>
  faultsWith({ id: 'MK-999', domain: 'MK', topic: 'equations', choices, ...steps(last) });

test('a sound question has no faults', () => {
  expect(faultsWith({})).toEqual([]);
});

test.each([
  ['needs a note for each wrong choice', note('')],
  ['needs a note for each wrong choice', note('Too small.')],
  ['needs a note for each wrong choice', { distractorNotes: [FIRST, SECOND, THIRD] }],
  ['needs a note for each wrong choice', { distractorNotes: ['', FIRST, SECOND, THIRD] }],
  ['repeats a note', note(FIRST)],
  ['lists numbers out of ascending order', { choices: ['8', '3', '16', '48'] }],
  ['false or unreadable equation: 12 + 4 = 15', note('This adds them: 12 + 4 = 15.')],
  ['false or unreadable equation: 12 × 3 = 48', steps('Multiply: 12 × 3 = 48 mugs.')],
  ['unit inside an equation', steps('Multiply: 12 mugs × 3 = 48.')],
  ['unit inside an equation', steps('Multiply: 12 V × 3 = 48.')],
  ['needs spaces around =', steps('Multiply: 12×3=48.')],
  ['has working that does not end at the key', steps('Multiply: 12 × 3 = 36 mugs.')],
  ['has working that does not end at the key', steps('12 × 4 = 48.', 'Halve: 48 ÷ 2 = 24.')],
  ['needs worked steps', { workedSteps: undefined }],
  ['needs an explanation of 20 to 60 words', { explanation: 'Multiply them.' }],
  ['names a missing figure', { imageAsset: 'kiln' }],
  ['has an unknown topic', { topic: 'pottery' }],
  ['difficulty: ', { difficulty: 4 }],
  ['stacks a word or unit: 12[mi over h]', { stem: 'How far is 4 hours at 12 mi/h?' }],
  ['leaves a slash unstacked: mugs/load', note('This adds the loads to the mugs/load rate.')],
  ['leaves a slash unstacked: 3/4', { passage: 'The kiln is 3/4 full.' }],
  ['leaves a slash unstacked: 3/4', { stem: 'The kiln is 3/4 full.', target: 'kiln' }],
])('a planted question is named: %s (%#)', (fault, changes) => {
  expect(faultsWith(changes)).toEqual([expect.stringContaining(`AR-999: ${fault}`)]);
});

test.each([
  ['Wait, that adds them instead.', 'drafting talk'],
  ['Let’s recheck the sum here.', 'drafting talk'],
  ['This is the closest option to it.', 'drafting talk'],
  ['This doubles choice B by mistake.', 'cites a choice by letter'],
  ['This doubles option (B) by mistake.', 'cites a choice by letter'],
  ['This adds, so the answer is D.', 'cites a choice by letter'],
  ['This adds, so D is correct.', 'cites a choice by letter'],
  ['This doubles the second choice.', 'cites a choice by position'],
  ['This finds 4^2 by mistake.', 'plain-text math'],
  ["This doesn't multiply at all.", 'straight quote'],
])('the note "%s" is a fault: %s', (text, fault) => {
  expect(faultsWith(note(text))).toEqual([expect.stringContaining(`AR-999: ${fault}`)]);
});

test.each([
  [['1/2', '0.5', '2', '3']],
  [['0.1', '25%', '1/4', '3']],
  [['1 1/2 feet', '1.5 feet', '2 feet', '3 feet']],
  [['√8', '2√2', '3', '4']],
  [['1:2', '2:4', '2:3', '3:2']],
  [['2(x + 3)', '2x + 6', 'x + 6', '2x + 3']],
  [['(x + 1)(x − 1)', 'x² − 1', 'x² + 1', 'x²']],
  [['Prime', 'prime', 'even', 'odd']],
])('%j has two choices of equal value', (choices) => {
  expect(algebraFaults(choices)).toEqual(['MK-999: has two choices of equal value']);
});

test.each([
  [['1 to 3', '3 to 1', '2 to 3', '3 to 2']],
  [['x²y', 'xy²', '2xy', 'x + y']],
  [['(1, 2)', '(2, 1)', '(−1, 2)', '(2, −1)']],
  [['x > 3', 'x < 3', 'x > 4', 'x < 4']],
])('%j are four different choices', (choices) => {
  expect(algebraFaults(choices)).toEqual([]);
});

test.each(['2x + 15', '12x + 1', '−2x + 1', '2x + 1.5', '2x + 1 − x'])(
  'working that ends at %s does not end at the key 2x + 1',
  (end) => {
    expect(algebraFaults(['x', 'x + 1', 'x + 2', '2x + 1'], `That leaves ${end}.`)).toEqual([
      'MK-999: has working that does not end at the key',
    ]);
  },
);

test.each([
  ['false or unreadable equation: 2 + 2 = 5', { trap: 'Remember that 2 + 2 = 5.' }],
  ['leaves a slash unstacked: miles/hour', { trap: 'Keep miles/hour apart from minutes.' }],
  ['names a missing figure', { imageAsset: 'kiln' }],
  ['has an unknown topic', { topic: 'pottery' }],
])('a planted lesson is named: %s', (fault, changes) => {
  const subtest = loadSubtest('AR');
  const lesson = { ...subtest.lessons[0], ...changes };
  expect(lessonFaults(lesson, subtest)).toContain(`AR lesson ${lesson.topic}: ${fault}`);
});
