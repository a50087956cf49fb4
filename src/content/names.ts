import type { ScoreInput } from '@/types/scores';

export const SUBTEST_NAMES: Record<ScoreInput, string> = {
  GS: 'General Science',
  AR: 'Arithmetic Reasoning',
  WK: 'Word Knowledge',
  PC: 'Paragraph Comprehension',
  MK: 'Mathematics Knowledge',
  EI: 'Electronics Information',
  AI: 'Auto Information',
  SI: 'Shop Information',
  MC: 'Mechanical Comprehension',
  AO: 'Assembling Objects',
  VE: 'Verbal Expression',
  AS: 'Auto and Shop',
};
