import { SCORE_INPUTS, type Formula, type LineScoreDef, type Scales } from '@/types/scores';

import curve from './data/accuracy-curve.json';
import lineScores from './data/line-scores.json';
import norms from './data/norms.json';
import { SUBTEST_NAMES } from './names';

export const scales: Scales = {
  curve,
  derived: lineScores.derived,
  categories: norms.categories,
  afqt: {
    code: 'AFQT',
    name: 'Armed Forces Qualification Test',
    formula: lineScores.afqt,
    scale: { kind: 'table', rows: norms.tables.AFQT },
  },
};

type LinearRow = Omit<LineScoreDef, 'scale'> & { slope: number; intercept: number };

function linearLine({ slope, intercept, ...line }: LinearRow): LineScoreDef {
  return { ...line, scale: { kind: 'linear', slope, intercept } };
}

/** A line written as a sum (AR+2MK+GS), or as one subtest, is that plain sum. */
export function sumLine(code: string): LineScoreDef {
  const formula: Formula = {};
  const names = code.split('+').map((term) => {
    const input = SCORE_INPUTS.find((candidate) => term.endsWith(candidate));
    if (!input) throw new Error(`${code} is not a sum of subtests`);
    const coefficient = parseInt(term, 10) || 1;
    formula[input] = coefficient;
    return `${coefficient > 1 ? `${coefficient} × ` : ''}${SUBTEST_NAMES[input]}`;
  });
  return { code, name: names.join(' + '), formula, scale: { kind: 'sum' } };
}

/** The line scores that each service publishes. */
export const publishedLines = {
  army: lineScores.army.map(linearLine),
  marines: lineScores.marines.map(linearLine),
  navy: lineScores.navy.map(sumLine),
  airForce: (['M', 'A', 'G', 'E'] as const).map((code): LineScoreDef => ({
    code,
    ...lineScores.airForce[code],
    scale: { kind: 'table', rows: norms.tables[code] },
  })),
};
