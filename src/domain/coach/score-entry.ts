import { addMonths } from 'date-fns/addMonths';
import { parseISO } from 'date-fns/parseISO';
import * as v from 'valibot';

import { recordOf } from '@/lib/lists';
import type { Scales } from '@/types/scores';
import type { Day, ScoreSheet } from '@/types/study';

import { rounded } from '../scores/line-score';
import { withDerived } from '../scores/standard';
import { localDay } from '../study/days';

/** The standard scores on an enlistment score sheet, in its order. */
export const SHEET_INPUTS = ['GS', 'AR', 'WK', 'PC', 'MK', 'EI', 'AS', 'MC', 'AO', 'VE'] as const;
export type SheetInput = (typeof SHEET_INPUTS)[number];

/** The scale has no official ends. These are four standard deviations from its mean. */
const STANDARD_SPAN = { min: 10, max: 90 };

/** Rounding WK and PC moves the VE built from them by about a point. */
const VE_TOLERANCE = 2;

export interface Typed {
  value?: number;
  error?: string;
}

export function readScore(typed: string, { min, max }: { min: number; max: number }): Typed {
  const schema = v.pipe(
    v.string(),
    v.trim(),
    v.digits(),
    v.toNumber(),
    v.minValue(min),
    v.maxValue(max),
  );
  const result = v.safeParse(schema, typed);
  return result.success
    ? { value: result.output }
    : { error: `Enter a whole number from ${min} to ${max}.` };
}

export type SheetFields = Partial<Record<SheetInput | 'date', string>>;

export interface SheetReading {
  /** Missing while any field has an error. */
  sheet?: ScoreSheet;
  errors: SheetFields;
}

/** Scores may be left blank, as long as one is given. */
export function readSheet(typed: SheetFields, today: Day, scales: Scales): SheetReading {
  const read = recordOf(SHEET_INPUTS, (input) => {
    const text = typed[input]?.trim();
    return text ? readScore(text, STANDARD_SPAN) : undefined;
  });
  const scores = recordOf(SHEET_INPUTS, (input) => read[input]?.value);
  const errors: SheetFields = recordOf(SHEET_INPUTS, (input) => read[input]?.error);

  if (Object.keys(read).length === 0) errors.GS = 'Enter at least one score.';
  const { VE: built } = rounded(withDerived({ WK: scores.WK, PC: scores.PC }, scales));
  if (built && scores.VE && Math.abs(built - scores.VE) > VE_TOLERANCE) {
    errors.VE = `Your WK and PC give about ${built}. Check all three.`;
  }
  const { date } = typed;
  if (!date) errors.date = 'Enter the date of the test.';
  else if (date > today) errors.date = 'The test date cannot be in the future.';

  return date && Object.keys(errors).length === 0
    ? { sheet: { date, scores }, errors }
    : { errors };
}

/** The first and second retests each wait a month, and every later one six. */
export function retestDates(tested: Day): { early: Day; later: Day } {
  const after = (months: number): Day => localDay(addMonths(parseISO(tested), months));
  return { early: after(1), later: after(6) };
}
