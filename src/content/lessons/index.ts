import type { Domain, Lesson, Topic } from '@/types/content';

import AI from './AI.json';
import AO from './AO.json';
import AR from './AR.json';
import EI from './EI.json';
import GS from './GS.json';
import MC from './MC.json';
import MK from './MK.json';
import PC from './PC.json';
import SI from './SI.json';
import WK from './WK.json';

const LESSONS: Record<Domain, Lesson[]> = { AI, AO, AR, EI, GS, MC, MK, PC, SI, WK };

export function findLesson({ domain, id }: Topic): Lesson | undefined {
  return LESSONS[domain].find(({ topic }) => topic === id);
}
