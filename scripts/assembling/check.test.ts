import connections from '@/content/figures/AO/connections.json';
import type { Connection, Part, Puzzle } from '@/content/figures/AO/geometry';
import puzzles from '@/content/figures/AO/puzzles.json';
import { rows } from '@/content/questions/AO';

import { geometryFaults } from './check';

const stored: Record<string, Connection | Puzzle> = { ...connections, ...puzzles };
const PLANTED = { id: 'AO-999', correctIndex: 0 };

describe('the bank', () => {
  test('has geometry for its 80 questions and for nothing else', () => {
    expect(rows).toHaveLength(80);
    expect(Object.keys(stored)).toEqual(rows.map(({ imageAsset }) => imageAsset));
  });

  test.each(rows)('$id has exactly one picture that fits', (question) => {
    expect(geometryFaults(question, stored[question.imageAsset ?? ''])).toEqual([]);
  });
});

describe('a planted puzzle', () => {
  const DOME = '40,50,180 100,50';
  const TRIANGLE = '40,50 100,50 40,80';
  const withRival = (...rival: string[]): Puzzle => ({
    whole: 'cone',
    pieces: ['50,20 50,80 20,20', '150,20,180 150,80'],
    choices: [[DOME, TRIANGLE], rival],
  });
  const wrongPictures = [
    ['flipped', [DOME, '40,50 100,50 100,80']],
    ['resized', [DOME, '40,50 80,50 40,70']],
    ['flatter curved', ['40,50,90 100,50', TRIANGLE]],
    ['missing', [DOME]],
    ['spare', [DOME, TRIANGLE, '100,50 100,80 40,80']],
  ] as const;

  test.each(wrongPictures)('passes when a wrong picture has a %s piece', (_, pieces) => {
    expect(geometryFaults(PLANTED, withRival(...pieces))).toEqual([]);
  });

  test.each(wrongPictures)('fails when the key has a %s piece', (_, pieces) => {
    expect(geometryFaults({ ...PLANTED, correctIndex: 1 }, withRival(...pieces))).toEqual([
      'AO-999: picture 1 fits but is not the key',
      'AO-999: picture 2 is the key but does not fit',
    ]);
  });

  test('fails when a wrong picture only rearranges the pieces', () => {
    expect(geometryFaults(PLANTED, withRival('100,50,180 40,50', '100,20 100,50 40,50'))).toEqual([
      'AO-999: picture 2 fits but is not the key',
    ]);
  });

  test('fails when a difference is too small to see', () => {
    expect(geometryFaults(PLANTED, withRival(DOME, '40,50 100,50 40,83'))).toEqual([
      'AO-999: picture 2 is too close to fitting',
    ]);
  });

  test('fails when a piece is cut off', () => {
    expect(geometryFaults(PLANTED, withRival(DOME, '40,50 100,50 40,130'))).toEqual([
      'AO-999: picture 2 runs off its panel',
    ]);
  });
});

describe('a planted connection', () => {
  const CIRCLE: Part = { shape: 'circle', spot: 'center', x: 110, y: 60 };
  /** Each part is posed with its dot at 60, 60. */
  const withRival = (given: Part, rival: Partial<Part>): Connection => ({
    lineLength: 50,
    parts: [given, CIRCLE],
    choices: [
      [given, CIRCLE],
      [{ ...given, ...rival }, CIRCLE],
    ],
  });
  const FLAG: Part = { shape: 'flag', spot: 'tip', x: 36, y: 72 };
  const flippedFlag = withRival(FLAG, { flip: true, turn: 180, y: 48 });

  test('passes when a wrong picture flips a lopsided shape', () => {
    expect(geometryFaults(PLANTED, flippedFlag)).toEqual([]);
  });

  test('fails when the key flips a lopsided shape', () => {
    expect(geometryFaults({ ...PLANTED, correctIndex: 1 }, flippedFlag)).toContain(
      'AO-999: picture 2 is the key but does not fit',
    );
  });

  test('fails when a wrong picture flips a symmetric shape', () => {
    const arrows = withRival(
      { shape: 'arrow', spot: 'tip', x: 33, y: 60 },
      { flip: true, turn: 180 },
    );
    expect(geometryFaults(PLANTED, arrows)).toEqual(['AO-999: picture 2 fits but is not the key']);
  });

  test('fails when a wrong picture uses an equivalent corner', () => {
    const squares = withRival(
      { shape: 'square', spot: 'corner', x: 40, y: 80 },
      { flip: true, x: 80 },
    );
    expect(geometryFaults(PLANTED, squares)).toEqual(['AO-999: picture 2 fits but is not the key']);
  });

  test('fails when the key attaches the line at another spot', () => {
    const moved = withRival(FLAG, { spot: 'foot', x: 71, y: 33 });
    expect(geometryFaults({ ...PLANTED, correctIndex: 1 }, moved)).toContain(
      'AO-999: picture 2 is the key but does not fit',
    );
  });

  test('fails when the line changes length', () => {
    expect(geometryFaults(PLANTED, { ...flippedFlag, lineLength: 30 })).toContain(
      'AO-999: picture 1 resizes the line',
    );
  });
});
