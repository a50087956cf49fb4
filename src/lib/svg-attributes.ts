import type { FigureColors } from '@/theme/figure-colors';
import type { LabelShape, Paint, PathShape } from '@/types/figure';

const LABEL_SIZE = 14;

/** How far below its middle a line of Nunito has its baseline, in ems. */
const BASELINE_DROP = 0.35;

interface PathAttributes {
  d: string;
  stroke: string;
  fill: string;
  strokeWidth: number;
  strokeDasharray: string | undefined;
  strokeLinecap: 'round';
  strokeLinejoin: 'round';
  fillRule: 'evenodd';
}

interface LabelAttributes {
  x: number;
  y: number;
  fill: string;
  fontSize: number;
  textAnchor: 'start' | 'middle' | 'end';
}

export function pathAttributes(shape: PathShape, colors: FigureColors): PathAttributes {
  const { d, stroke = 'ink', fill = 'none', weight = 2, dashed } = shape;
  const color = (paint: Paint | 'none'): string => (paint === 'none' ? paint : colors[paint]);
  return {
    d,
    stroke: color(stroke),
    fill: color(fill),
    strokeWidth: weight,
    strokeDasharray: dashed ? '4 5' : undefined,
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
    fillRule: 'evenodd',
  };
}

export function labelAttributes(shape: LabelShape, colors: FigureColors): LabelAttributes {
  const { at, anchor = 'middle', color = 'ink', size = LABEL_SIZE } = shape;
  return {
    x: at[0],
    y: at[1] + size * BASELINE_DROP,
    fill: colors[color],
    fontSize: size,
    textAnchor: anchor,
  };
}
