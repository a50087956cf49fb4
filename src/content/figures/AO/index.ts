import type { Figure, FigureSet } from '@/types/figure';

import { connectionFigure } from './connection-figure';
import connections from './connections.json';
import type { Connection, Puzzle } from './geometry';
import { lessonFigures } from './lessons';
import { puzzleFigure } from './puzzle-figure';
import puzzles from './puzzles.json';

function drawnBy<Item>(draw: (item: Item) => Figure, items: Record<string, Item>): FigureSet {
  return Object.fromEntries(
    Object.entries(items).map(([id, item]) => [id, (): Figure => draw(item)]),
  );
}

export const figures: FigureSet = {
  ...drawnBy<Connection>(connectionFigure, connections),
  ...drawnBy<Puzzle>(puzzleFigure, puzzles),
  ...lessonFigures,
};
