import type { FigureSet } from '@/types/figure';

import { caption, partName } from '../kit/marks';
import {
  combinationSquare,
  inchRule,
  micrometer,
  micrometerScale,
  outsideCaliper,
  spiritLevel,
} from '../kit/measuring-tools';
import { figure, group, rect } from '../kit/shapes';
import { WOOD } from '../kit/tools';

const INCH = 80;
const RULE_START = 12;

export const measuringFigures: FigureSet = {
  'block-on-rule': () =>
    figure(
      'A block lies along a rule with eight spaces to the inch. Its left end is six marks past the zero end. Its right end is five marks past the 2.',
      104,
      [
        rect([RULE_START + 0.75 * INCH, 14], 1.875 * INCH, 26, WOOD),
        group(inchRule(INCH), { at: [RULE_START, 40] }),
      ],
    ),
  'micrometer-reading': () =>
    figure(
      'A micrometer sleeve shows the numbers 0 to 3, with four spaces between numbers, and two more small marks after the 3. The long line on the sleeve meets the thimble two marks past 10, toward 15.',
      150,
      micrometerScale(362),
    ),
  'combination-square': () =>
    figure(
      'A steel rule passes through a sliding head. One face of the head is at a right angle to the rule and the other is slanted. The head holds a lock nut and a small vial.',
      142,
      combinationSquare(),
    ),
  'outside-caliper': () =>
    figure(
      'A tool with two legs joined at the top by a ring-shaped spring and an adjusting screw. The legs bow apart, then curve back so that their blunt tips face each other.',
      188,
      [group(outsideCaliper(), { at: [140, 36] })],
    ),
  'level-bubble': () =>
    figure(
      'A level seen from the front, with its center vial enlarged. The bubble sits to the right of the two lines on the vial.',
      136,
      [...spiritLevel(33), caption([32, 123], 'Left'), caption([246, 123], 'Right')],
    ),
  'micrometer-parts': () =>
    figure(
      'A micrometer. Its C-shaped frame holds a fixed anvil facing a moving spindle. Behind the spindle are the marked sleeve, the turning thimble and a small ratchet.',
      148,
      [
        group(micrometer(), { at: [0, 40] }),
        partName('Anvil', [39, 60], [36, 28], 'above'),
        partName('Spindle', [88, 60], [88, 28], 'above'),
        partName('Sleeve', [154, 66], [160, 96], 'below'),
        partName('Thimble', [198, 58], [198, 28], 'above'),
        partName('Ratchet', [257, 66], [248, 96], 'below'),
      ],
    ),
};
