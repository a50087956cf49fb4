import type { QuestionRow } from '@/types/content';

import circuits from './circuits.json';
import components from './components.json';
import magnetism from './magnetism.json';
import ohmsLaw from './ohms-law.json';
import quantities from './quantities.json';
import signals from './signals.json';
import wiring from './wiring.json';

export const rows: QuestionRow[] = [
  ...quantities,
  ...ohmsLaw,
  ...circuits,
  ...components,
  ...magnetism,
  ...signals,
  ...wiring,
];
