import { millisecondsInDay } from 'date-fns/constants';

import type { Profile, Timestamp } from '@/types/study';

import { dayOf, daysBetween, isFromElsewhere } from './days';

/** Calendar days from one time to another, as counted in the zone where `place` was written. */
function daysSeenFrom(place: Timestamp, from: Timestamp, to: Timestamp): number {
  const offset = Date.parse(`${place.slice(0, 19)}Z`) - Date.parse(place);
  const dayNumber = (time: Timestamp): number =>
    Math.floor((Date.parse(time) + offset) / millisecondsInDay);
  return dayNumber(to) - dayNumber(from);
}

/** A day was missed only if the calendars at both ends of a trip say so. */
function missedADay({ lastStudyDate, lastStudyAt }: Profile, now: Timestamp): boolean {
  if (!lastStudyDate) return true;
  if (daysBetween(lastStudyDate, dayOf(now)) <= 1) return false;
  if (!lastStudyAt) return true;
  const ends = [lastStudyAt, now];
  const traveled = ends.some(isFromElsewhere);
  return !traveled || ends.every((place) => daysSeenFrom(place, lastStudyAt, now) > 1);
}

/** Crossing the date line puts the calendar back by a day, or two between its farthest zones. */
const MOST_DAYS_BACK_BY_TRAVEL = 2;

export function earnDay(profile: Profile, at: Timestamp): Profile {
  const day = dayOf(at);
  const studied = { ...profile, lastStudyAt: at, lastStudyDate: day };
  if (missedADay(profile, at)) return { ...studied, streakCount: 1 };
  const gap = daysBetween(profile.lastStudyDate ?? day, day);
  if (gap > 0) return { ...studied, streakCount: profile.streakCount + 1 };
  // A day lived twice counts once; a longer step back is a corrected clock, so go on from there.
  return -gap <= MOST_DAYS_BACK_BY_TRAVEL ? { ...profile, lastStudyAt: at } : studied;
}

export function currentStreak(profile: Profile, now: Timestamp): number {
  return missedADay(profile, now) ? 0 : profile.streakCount;
}
