import { addDays } from 'date-fns/addDays';
import { daysInYear } from 'date-fns/constants';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

import type { Day, Timestamp } from '@/types/study';

export function localDay(time: number | Date): Day {
  return formatISO(time, { representation: 'date' });
}

/** Always with a numeric offset, since a time that ends in Z does not say where it was written. */
export function timestamp(time: number): Timestamp {
  return formatISO(time).replace('Z', '+00:00');
}

/** The date where and when it happened, wherever the device is now. */
export function dayOf(time: Timestamp): Day {
  return time.endsWith('Z') ? localDay(Date.parse(time)) : time.slice(0, 10);
}

/** Whether it was written in another zone than the device's. Daylight saving is no other zone. */
export function isFromElsewhere(time: Timestamp): boolean {
  return !time.endsWith('Z') && timestamp(Date.parse(time)) !== time;
}

export function daysBetween(from: Day, to: Day): number {
  return differenceInCalendarDays(parseISO(to), parseISO(from));
}

export function shiftDay(day: Day, days: number): Day {
  return localDay(addDays(parseISO(day), days));
}

export type Countdown = { kind: 'unset' | 'past' | 'today' } | { kind: 'ahead'; days: number };

export function countdown(examDate: Day | undefined, today: Day): Countdown {
  if (!examDate) return { kind: 'unset' };
  const days = daysBetween(today, examDate);
  if (days > 0) return { kind: 'ahead', days };
  return { kind: days === 0 ? 'today' : 'past' };
}

const MOST_YEARS_AHEAD = 5;

export function examDateError(examDate: Day, today: Day): string | undefined {
  const days = daysBetween(today, examDate);
  if (days < 0) return 'Pick today or a later date.';
  return days <= MOST_YEARS_AHEAD * daysInYear
    ? undefined
    : `Pick a date within ${MOST_YEARS_AHEAD} years.`;
}
