import type { Point, Shape } from '@/types/figure';

import { circle, group, heading, line, path, polar, polygon, rect } from './shapes';

const CRANK: Point = [0, 151];
const CRANK_ANGLE = -20;
const CRANK_THROW = 18;
const WRIST_PIN: Point = [0, 96];
const VALVE_LIFT = 9;

const HEAD = 'M-60 20H60V29H34Q10 29 10 56H-10Q-10 29 -34 29H-60Z';
const BLOCK =
  'M-60 43H-39Q-30 43 -30 56H-34V126L-42 136V166Q-42 180 -28 180H28Q42 180 42 166V136L34 126' +
  'V56H30Q30 43 39 43H60V52H42V123L49 133V167Q49 187 29 187H-29Q-49 187 -49 167V133L-42 123V52H-60Z';

function valve(x: number, lift: number): Shape {
  return group([path('M-1 4H1V47Q2 52 10 54V57H-10V54Q-2 52 -1 47Z', { fill: 'ink', weight: 1 })], {
    at: [x, lift],
  });
}

function plug(): Shape {
  return group([
    line(
      [
        [0, 3],
        [0, 8],
      ],
      { weight: 3 },
    ),
    rect([-3, 8], 6, 18, { fill: 'paper', weight: 1.5 }),
    rect([-6, 26], 12, 7, { fill: 'soft', weight: 1.5 }),
    rect([-3.5, 33], 7, 23, { fill: 'paper', weight: 1.5 }),
    path('M0 56v3M3.5 56v7h-4.5', { weight: 1.5 }),
  ]);
}

function crank(): Shape {
  const web = `M${CRANK_THROW} -10a10 10 0 0 1 0 20L2 11L-4 22A22.4 22.4 0 0 1 -4 -22L2 -11Z`;
  return group([path(web, { fill: 'shade' }), circle([0, 0], 5, { fill: 'paper' })], {
    at: CRANK,
    turn: CRANK_ANGLE,
  });
}

function connectingRod(): Shape {
  const crankPin = polar(CRANK, CRANK_THROW, CRANK_ANGLE);
  const across = heading(WRIST_PIN, crankPin) + 90;
  const corners = [
    polar(WRIST_PIN, 4, across),
    polar(crankPin, 6, across),
    polar(crankPin, -6, across),
    polar(WRIST_PIN, -4, across),
  ];
  return group([
    polygon(corners, { fill: 'warmWash' }),
    circle(crankPin, 9, { fill: 'warmWash' }),
    circle(crankPin, 4, { fill: 'paper', weight: 1.5 }),
  ]);
}

function piston(): Shape {
  return group([
    path('M-31 77H31V108H20Q0 100 -20 108H-31Z', { fill: 'coolWash' }),
    path('M-33 82H33M-33 87H33', { weight: 1.5 }),
    circle(WRIST_PIN, 4, { fill: 'paper', weight: 1.5 }),
  ]);
}

/** One cylinder cut open, 120 wide and 190 tall about `centerX`. The intake side is on the left. */
export function cylinderCutaway(centerX: number, intake: 'open' | 'closed'): Shape {
  return group(
    [
      path(HEAD, { fill: 'shade' }),
      path(BLOCK, { fill: 'shade' }),
      valve(-20, intake === 'open' ? VALVE_LIFT : 0),
      valve(20, 0),
      plug(),
      crank(),
      connectingRod(),
      piston(),
    ],
    { at: [centerX, 0] },
  );
}
