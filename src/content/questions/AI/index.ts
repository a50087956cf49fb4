import type { QuestionRow } from '@/types/content';

import brakes from './brakes.json';
import cooling from './cooling.json';
import drivetrain from './drivetrain.json';
import engine from './engine.json';
import fuel from './fuel.json';
import ignition from './ignition.json';
import service from './service.json';
import steering from './steering.json';

export const rows: QuestionRow[] = [
  ...engine,
  ...fuel,
  ...ignition,
  ...cooling,
  ...drivetrain,
  ...brakes,
  ...steering,
  ...service,
];
