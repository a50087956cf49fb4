/** Draws the app's icons and splash image into assets/, from the mascot's vectors. */
import { MASCOT_SIZE, mascotArt, type Stroke } from '@/components/mascot/art';
import { themes } from '@/theme/colors';
import { mascotColors } from '@/theme/mascot-colors';

import { element, writePng } from './rasterize';

const SIZE = MASCOT_SIZE;
const MIDDLE = SIZE / 2;
const square = { width: SIZE, height: SIZE };
const disc = { cx: MIDDLE, cy: MIDDLE, r: MIDDLE };
const green = themes.dark.tones.primary.fill;

/** The mascot, scaled about the middle of the icon and moved down by `drop`. */
function mascot(scale: number, drop = 0, strokes = mascotArt('hello')): string {
  const shift = MIDDLE * (1 - scale);
  const transform = `translate(${shift} ${shift + drop}) scale(${scale})`;
  return element('g', { transform }, strokes.map((stroke) => element('path', stroke)).join(''));
}

/** One color, with the face cut out, for Android to tint. */
function stencil(scale: number): string {
  const holes = [mascotColors.dark, mascotColors.bandana];
  const paint = (color?: string): string =>
    !color || color === 'none' ? 'none' : holes.includes(color) ? 'black' : 'white';
  const strokes = mascotArt('hello').map((each): Stroke => ({
    ...each,
    fill: paint(each.fill),
    stroke: paint(each.stroke),
  }));
  return (
    element('mask', { id: 'dog' }, mascot(scale, 0, strokes)) +
    element('rect', { ...square, fill: 'white', mask: 'url(#dog)' })
  );
}

const portrait = element('rect', { ...square, fill: green }) + mascot(0.94, 6);
const roundPortrait =
  element('clipPath', { id: 'disc' }, element('circle', disc)) +
  element(
    'g',
    { clipPath: 'url(#disc)' },
    element('circle', { ...disc, fill: green }) + mascot(0.86, 10),
  );

const ICONS: Record<string, [content: string, pixels: number]> = {
  icon: [portrait, 1024],
  'adaptive-icon': [mascot(0.58, 7), 1024],
  'monochrome-icon': [stencil(0.48), 1024],
  'notification-icon': [stencil(0.95), 96],
  splash: [roundPortrait, 640],
  favicon: [roundPortrait, 96],
};

for (const [name, [content, pixels]] of Object.entries(ICONS)) {
  writePng(`assets/${name}.png`, content, { ...square, zoom: pixels / SIZE });
}
