import type { Connection, Part } from '@/content/figures/AO/geometry';
import { distance } from '@/content/figures/AO/outline';
import { dotOf, stockShape } from '@/content/figures/AO/parts';

import { type Crossed, type Item, type Level, TURNS } from '../item';
import { pick, type Random } from '../random';
import { hasClearLetter, inChoicePanel, inProblemPanel, type Pair } from './layout';
import type { ConnectionPlan, End } from './plan';
import { connectionExplanation, connectionNote } from './text';

const LINE_LENGTHS = [26, 30, 34, 38, 42, 48];
const SHORTEST_MOVE = 18;
const STARTING_TURNS: Record<Level, number[]> = {
  1: [0],
  2: [0, 0, 20, -20],
  3: [25, -25, 50, -50],
};

const spotsOn = (shape: string): string[] => Object.keys(stockShape(shape).spots);

/** One end as it is given, and as the wrong pictures show it. */
function givenAndChanged(random: Random, end: End, level: Level): Pair | undefined {
  const { shape } = end;
  const given: Part = {
    shape,
    spot: pick(random, spotsOn(shape)),
    turn: pick(random, STARTING_TURNS[level]),
  };
  switch (end.change) {
    case 'flip':
      return [given, { ...given, flip: true }];
    case 'swap':
      return spotsOn(end.lookalike).includes(given.spot)
        ? [given, { ...given, shape: end.lookalike }]
        : undefined;
    case 'move': {
      const moved = { ...given, spot: pick(random, spotsOn(shape)) };
      return distance(dotOf(given), dotOf(moved)) >= SHORTEST_MOVE ? [given, moved] : undefined;
    }
  }
}

/** One try at a connection. It gives nothing when a picture does not fit its panel. */
export function tryConnection(
  random: Random,
  { level, ends }: ConnectionPlan,
): Item<Connection> | undefined {
  const [start, end] = ends.map((planned) => givenAndChanged(random, planned, level));
  if (!start || !end) return undefined;
  const [[x, wrongX], [y, wrongY]] = [start, end];
  const pairs: Crossed<Pair> = [
    [x, y],
    [wrongX, y],
    [x, wrongY],
    [wrongX, wrongY],
  ];
  const parts = [x, y].map(inProblemPanel);
  if (!parts.every(hasClearLetter)) return undefined;
  const lineLength = pick(random, LINE_LENGTHS);
  const choices = pairs.map((pair) => inChoicePanel(random, pair, lineLength, TURNS[level]));
  if (!choices.every((choice) => choice !== undefined)) return undefined;
  return {
    geometry: { lineLength, parts, choices },
    stem: 'Which picture shows the two shapes joined by the line at the marked points?',
    explanation: connectionExplanation([x, y], [wrongX, wrongY]),
    notes: pairs.map((pair) => connectionNote([x, y], pair)),
  };
}
