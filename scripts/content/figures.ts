/** Draws contact sheets into out/figures: `npm run content:figures -- [subtest ...] [--dark] [--only id,name]`. */
import { parseArgs } from 'node:util';

import { labelAttributes, pathAttributes } from '@/lib/svg-attributes';
import { figureColors } from '@/theme/figure-colors';
import type { Drawing, Figure, Shape } from '@/types/figure';

import { element, writePng } from '../rasterize';
import { namedSubtests } from './load';

const COLUMNS = 3;
const PER_SHEET = 6;
const CELL = 280;
const GAP = 12;
const CAPTION = 22;

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: { dark: { type: 'boolean' }, only: { type: 'string' } },
});
const scheme = values.dark ? 'dark' : 'light';
const colors = figureColors[scheme];

function shapeSvg(shape: Shape): string {
  switch (shape.kind) {
    case 'path':
      return element('path', pathAttributes(shape, colors));
    case 'label':
      return element('text', labelAttributes(shape, colors), `<![CDATA[${shape.text}]]>`);
    case 'group':
      return element('g', { transform: shape.transform }, shape.shapes.map(shapeSvg).join(''));
  }
}

/** A nested svg clips at the drawing's edge, as the app does. */
function panel({ width, height, shapes }: Drawing, x: number, y: number, shown: number): string {
  const paper = element('rect', { width, height, fill: colors.paper });
  const drawing = element('svg', { width, height }, paper + shapes.map(shapeSvg).join(''));
  return element('g', { transform: `translate(${x} ${y}) scale(${shown / width})` }, drawing);
}

function cell(caption: string, figure: Figure): { svg: string; height: number } {
  const half = CELL / 2;
  const { choices = [] } = figure;
  const top = CAPTION + (figure.height * CELL) / figure.width + 2;
  const row = Math.max(0, ...choices.map(({ width, height }) => (height * half) / width));
  const parts = [
    shapeSvg({ kind: 'label', at: [0, CAPTION / 2], text: caption, anchor: 'start', size: 12 }),
    panel(figure, 0, CAPTION, CELL),
    ...choices.map((choice, index) =>
      panel(choice, (index % 2) * (half + 2), top + Math.floor(index / 2) * row, half - 2),
    ),
  ];
  return { svg: parts.join(''), height: top + Math.ceil(choices.length / 2) * row };
}

for (const { domain, questions, lessons, figures } of namedSubtests(positionals)) {
  const wanted = values.only?.split(',');
  const cells = [...questions, ...lessons.map((lesson) => ({ ...lesson, id: lesson.topic }))]
    .filter(
      ({ id, imageAsset = '' }) => !wanted || wanted.includes(id) || wanted.includes(imageAsset),
    )
    .flatMap(({ id, imageAsset = '' }) => {
      const draw = figures[imageAsset];
      return draw ? [cell(id, draw())] : [];
    });
  for (let first = 0; first < cells.length; first += PER_SHEET) {
    const sheet = cells.slice(first, first + PER_SHEET);
    const row = Math.max(...sheet.map(({ height }) => height)) + GAP;
    const size = {
      width: COLUMNS * (CELL + GAP) + GAP,
      height: Math.ceil(sheet.length / COLUMNS) * row,
    };
    const placed = sheet.map(({ svg }, index) => {
      const [x, y] = [GAP + (index % COLUMNS) * (CELL + GAP), Math.floor(index / COLUMNS) * row];
      return element('g', { transform: `translate(${x} ${y})` }, svg);
    });
    writePng(
      `out/figures/${domain}-${scheme}-${first / PER_SHEET + 1}.png`,
      element('rect', { ...size, fill: colors.shade }) + placed.join(''),
      { ...size, zoom: 1.4 },
    );
  }
}
