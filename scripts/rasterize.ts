import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';

import { Resvg } from '@resvg/resvg-js';

const FONT = require.resolve('@expo-google-fonts/nunito/700Bold/Nunito_700Bold.ttf');

/** An SVG element, from attributes named as React names them. */
export function element(tag: string, attributes: object, content = ''): string {
  const written = Object.entries(attributes)
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => `${name.replace(/[A-Z]/g, '-$&').toLowerCase()}="${value}"`);
  return `<${tag} ${written.join(' ')}>${content}</${tag}>`;
}

interface Canvas {
  width: number;
  height: number;
  zoom: number;
}

export function writePng(file: string, content: string, { width, height, zoom }: Canvas): void {
  const svg = element('svg', { xmlns: 'http://www.w3.org/2000/svg', width, height }, content);
  const picture = new Resvg(svg, {
    fitTo: { mode: 'zoom', value: zoom },
    font: { fontFiles: [FONT], loadSystemFonts: false, defaultFontFamily: 'Nunito' },
  });
  mkdirSync(dirname(file), { recursive: true });
  writeFileSync(file, picture.render().asPng());
  console.log(file);
}
