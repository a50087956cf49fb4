import type { QuestionRow } from '@/types/content';

import details from './details.json';
import inference from './inference.json';
import mainIdea from './main-idea.json';
import purpose from './purpose.json';
import sequence from './sequence.json';
import technique from './technique.json';
import wordInPassage from './word-in-passage.json';

export const rows: QuestionRow[] = [
  ...details,
  ...inference,
  ...mainIdea,
  ...wordInPassage,
  ...purpose,
  ...sequence,
  ...technique,
];
