import { parseISO } from 'date-fns/parseISO';

import type { Day } from '@/types/study';

export function count(number: number, noun: string, plural = `${noun}s`): string {
  return `${number < 1000 ? number : number.toLocaleString('en-US')} ${number === 1 ? noun : plural}`;
}

export function percent(share: number | undefined): string {
  return share === undefined ? '—' : `${Math.round(share * 100)}%`;
}

/** "a, b and c" */
export function inWords(items: readonly string[]): string {
  return [items.slice(0, -1).join(', '), items.at(-1)].filter(Boolean).join(' and ');
}

/** Marks a sentence that one of the choices will finish. */
export function trailingOff(stem: string): string {
  return /[.?!:…]”?$/.test(stem) ? stem : `${stem}…`;
}

/** Minutes and seconds, as 207:00. */
export function clockTime(seconds: number): string {
  const whole = Math.round(seconds);
  return `${Math.floor(whole / 60)}:${String(whole % 60).padStart(2, '0')}`;
}

function dateFormat(options: Intl.DateTimeFormatOptions): (text: Day) => string {
  let format: Intl.DateTimeFormat | undefined;
  // Read and written in one fixed zone, a calendar date stays the same wherever the device goes.
  return (text) =>
    (format ??= new Intl.DateTimeFormat('en-US', { ...options, timeZone: 'UTC' })).format(
      parseISO(`${text}Z`),
    );
}

export const shortDate = dateFormat({ month: 'short', day: 'numeric' });
export const longDate = dateFormat({ month: 'long', day: 'numeric', year: 'numeric' });
export const monthName = dateFormat({ month: 'short' });
const hourAndMinute = dateFormat({ hour: 'numeric', minute: '2-digit' });

/** 19:00 as 7:00 PM. */
export function timeOfDay(time: string): string {
  return hourAndMinute(`2000-01-01T${time}`);
}
