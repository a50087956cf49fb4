import type { IconName } from '@/components/Icon';
import { FULL_READ } from '@/domain/scores/estimate';
import { FRESH_AFTER_DAYS, LATEST_COUNTED } from '@/domain/study/history';
import { MIN_ATTEMPTS_PER_DOMAIN } from '@/domain/study/readiness';
import type { ToneName } from '@/theme/colors';

export const METHOD: { icon: IconName; tone: ToneName; title: string; text: string }[] = [
  {
    icon: 'checkmark-done',
    tone: 'primary',
    title: '1. Your accuracy',
    text: `Your latest exam is used if you have one. Otherwise it is your last ${LATEST_COUNTED} answers in each subtest. A question you answered in the ${FRESH_AFTER_DAYS} days before is left out, since you may simply remember it. A subtest with fewer than ${FULL_READ} answers borrows your overall accuracy, and its scores are marked “early read.”`,
  },
  {
    icon: 'trending-up',
    tone: 'AR',
    title: '2. Standard scores',
    text: 'The real test scores each subtest so that 50 is average. No official table turns percent right into that score, so Muster uses a curve built from published data on real test questions. This is the step that is an estimate.',
  },
  {
    icon: 'calculator',
    tone: 'MK',
    title: '3. AFQT and line scores',
    text: 'From there on, the formulas are the Defense Department’s published ones. Word Knowledge and Paragraph Comprehension make a verbal score, VE. The AFQT is twice VE plus your two math scores, ranked from 1 to 99. Its category runs from I, the highest, down to V; IIIA starts at 50.',
  },
  {
    icon: 'briefcase',
    tone: 'MC',
    title: '4. Jobs',
    text: 'A job shows “meets” when your AFQT and its line scores reach their minimums. It is a close call when two standard points in each subtest would change that. Minimums move, and jobs also have medical, security and other rules, so confirm with a recruiter.',
  },
  {
    icon: 'alert-circle',
    tone: 'accent',
    title: 'How far off it can be',
    text: 'The range shown is only a guide. Luck alone often moves one exam’s AFQT by 10 points, and an early read by more. Muster’s questions have not been tried on real test takers, so they may be easier or harder than the real ones. The real computer test also adapts to you. Muster promises no score.',
  },
  {
    icon: 'speedometer',
    tone: 'AO',
    title: 'Readiness is not the AFQT',
    text: `Readiness is your accuracy over all ten subtests, weighted as on the real test. A subtest counts as zero until you have answered ${MIN_ATTEMPTS_PER_DOMAIN} of its questions. Getting 60% everywhere is readiness 60, but an AFQT of about 33.`,
  },
];
