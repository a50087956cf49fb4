import { formFaults } from './form-checks';
import { sampleQuestion } from './sample';

const OFFICIAL = { GS: 15, AR: 15, WK: 15, PC: 10, MK: 15, EI: 15, AI: 10, SI: 10, MC: 15, AO: 15 };

/** Ids read "GS-A1": the subtest, the form and the place. */
const idsIn = (form) =>
  Object.entries(OFFICIAL).flatMap(([domain, count]) =>
    Array.from({ length: count }, (_, index) => `${domain}-${form}${index + 1}`),
  );
const FORMS = { A: idsIn('A'), B: idsIn('B'), C: idsIn('C') };

/** Sound forms, but for ids replaced in Form B and questions edited in the bank. */
function faultsWith({ replaced = {}, edited = {} }) {
  const questions = [...Object.values(FORMS).flat(), 'AR-spare'].map((id) =>
    sampleQuestion({ id, domain: id.slice(0, 2), ...edited[id] }),
  );
  return formFaults({ ...FORMS, B: FORMS.B.flatMap((id) => replaced[id] ?? id) }, questions);
}

const HARD = { difficulty: 3 };
const RATIO = { topic: 'ratios' };

test.each([
  ['sound forms have no faults', {}, []],
  [
    'a form may not be short',
    { replaced: { 'AO-B15': [] } },
    ['Form B: the AO count is 14, not 15'],
  ],
  [
    '135 questions must also have the official counts',
    { replaced: { 'GS-B15': 'AR-spare' } },
    ['Form B: the GS count is 14, not 15', 'Form B: the AR count is 16, not 15'],
  ],
  [
    'subtests come in the official order',
    { replaced: { 'GS-B15': 'AR-B1', 'AR-B1': 'GS-B15' } },
    ['Form B: GS-B15 follows AR-B1, out of the official order'],
  ],
  [
    'every question is in the bank',
    { replaced: { 'PC-B1': 'PC-lost' } },
    ['Form B: PC-lost is not in the bank', 'Form B: the PC count is 9, not 10'],
  ],
  [
    'forms share no question',
    { replaced: { 'WK-B1': 'WK-A1' } },
    ['Form B: WK-A1 is already in Form A'],
  ],
  [
    'a form asks no question twice',
    { replaced: { 'WK-B2': 'WK-B1' } },
    ['Form B: WK-B1 is already in Form B'],
  ],
  [
    'a form has no free question',
    { edited: { 'MC-C4': { free: true } } },
    ['Form C: MC-C4 is free'],
  ],
  ['counts may differ by 1', { edited: { 'AR-A1': HARD, 'AR-B1': RATIO } }, []],
  [
    'counts at a difficulty may not differ by 2',
    { edited: { 'EI-C1': HARD, 'EI-C2': HARD } },
    [
      'Forms: the EI counts of difficulty 1 are 15, 15, 13, more than 1 apart',
      'Forms: the EI counts of difficulty 3 are 0, 0, 2, more than 1 apart',
    ],
  ],
  [
    'counts of a topic may not differ by 2',
    { edited: { 'AR-B1': RATIO, 'AR-B2': RATIO } },
    [
      'Forms: the AR counts of topic rates are 15, 13, 15, more than 1 apart',
      'Forms: the AR counts of topic ratios are 0, 2, 0, more than 1 apart',
    ],
  ],
])('%s', (_, changes, faults) => {
  expect(faultsWith(changes)).toEqual(faults);
});
