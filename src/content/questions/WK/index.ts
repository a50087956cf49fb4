import type { QuestionRow } from '@/types/content';

import context from './context.json';
import secondMeanings from './second-meanings.json';
import vocabulary from './vocabulary.json';
import wordParts from './word-parts.json';

export const rows: QuestionRow[] = [...wordParts, ...vocabulary, ...context, ...secondMeanings];
