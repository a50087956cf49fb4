import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import type { Day } from '@/types/study';

export function count(number: number, noun: string, plural = `${noun}s`): string {
  return `${String(number).replace(/\B(?=(\d{3})+$)/g, ',')} ${number === 1 ? noun : plural}`;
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

export const shortDate = (day: Day): string => format(parseISO(day), 'MMM d');
export const longDate = (day: Day): string => format(parseISO(day), 'MMMM d, yyyy');
