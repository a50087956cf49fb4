import type { Domain } from '@/types/content';

import { figureColors, type FigureColors } from './figure-colors';

export interface Tone {
  /** A solid face, its darker bottom edge, and whatever is written on it. */
  fill: string;
  edge: string;
  on: string;
  /** Readable on the page, on a card and on the tint. */
  text: string;
  tint: string;
  outline: string;
}

export type ToneName = 'primary' | 'selected' | 'wrong' | 'accent' | 'neutral' | Domain;

export interface Theme {
  dark: boolean;
  page: string;
  card: string;
  sunken: string;
  line: string;
  edge: string;
  text: string;
  muted: string;
  scrim: string;
  banner: { gradient: [string, string]; text: string; soft: string; well: string; mark: string };
  tones: Record<ToneName, Tone>;
  figure: FigureColors;
}

type Hue = [fill: string, edge: string, text: string, tint: string, outline: string, on?: string];

const LIGHT_HUES = {
  green: ['#0B814F', '#075C38', '#096F44', '#DFF6E9', '#A6DFC0'],
  blue: ['#0B6FB8', '#084F85', '#0A62A4', '#E1F0FC', '#A9D2F2'],
  red: ['#C62F24', '#92211A', '#B2291F', '#FDE8E5', '#F4B9B3'],
  mustard: ['#FFC53D', '#D69A0B', '#805400', '#FFF3D1', '#F3D684', '#33230A'],
  slate: ['#566270', '#3B4551', '#4B5663', '#EDF1F2', '#D5DCDF'],
  purple: ['#7443CC', '#532C99', '#6739BC', '#F0E9FC', '#D0BDF2'],
  orange: ['#C24E06', '#8F3902', '#A64104', '#FFEDDD', '#F8C69C'],
  pink: ['#C42A76', '#911C56', '#AF2268', '#FDE7F2', '#F4B6D4'],
  gold: ['#966A00', '#6B4B00', '#805A00', '#FFF4CC', '#EDD47F'],
  brown: ['#8C5A36', '#643E23', '#7F4F2D', '#F6ECE2', '#DFC5AE'],
  indigo: ['#4353CF', '#2D3999', '#3B4ABF', '#E9ECFD', '#BEC5F4'],
  teal: ['#077C87', '#045860', '#066C76', '#DBF5F6', '#9ADCE0'],
} satisfies Record<string, Hue>;

type Hues = Record<keyof typeof LIGHT_HUES, Hue>;

const DARK_HUES: Hues = {
  green: ['#3FD48E', '#229C63', '#5CDFA2', '#14372B', '#235C44'],
  blue: ['#5BB8FA', '#2F86C4', '#7CC7FF', '#14324A', '#235279'],
  red: ['#FF8478', '#C9544A', '#FF9C92', '#42211F', '#703530'],
  mustard: ['#FFC53D', '#C48E0C', '#FFD469', '#3A3016', '#66531D'],
  slate: ['#A9B8C2', '#778792', '#B9C6CF', '#25333C', '#3A4A55'],
  purple: ['#B697FA', '#8566CC', '#C6AEFF', '#2F2850', '#4C3F80'],
  orange: ['#FFA15C', '#CC722F', '#FFB47C', '#402B1A', '#6E4523'],
  pink: ['#FA8AC0', '#C75A8F', '#FFA3CF', '#412237', '#6E3558'],
  gold: ['#EBCB4B', '#B39623', '#F0D66E', '#363217', '#5E5620'],
  brown: ['#D6A882', '#A37754', '#E2BB9A', '#372C24', '#5C4737'],
  indigo: ['#97A4FF', '#6572D1', '#AEB8FF', '#242C54', '#3A4685'],
  teal: ['#45CFD9', '#2199A3', '#68DBE3', '#12373C', '#1E5B62'],
};

function tonesOf(hues: Hues, onFill: string): Theme['tones'] {
  const tone = ([fill, edge, text, tint, outline, on = onFill]: Hue): Tone => ({
    fill,
    edge,
    text,
    tint,
    outline,
    on,
  });
  return {
    primary: tone(hues.green),
    selected: tone(hues.blue),
    wrong: tone(hues.red),
    accent: tone(hues.mustard),
    neutral: tone(hues.slate),
    AR: tone(hues.blue),
    MK: tone(hues.purple),
    WK: tone(hues.orange),
    PC: tone(hues.pink),
    GS: tone(hues.green),
    EI: tone(hues.gold),
    AI: tone(hues.red),
    SI: tone(hues.brown),
    MC: tone(hues.indigo),
    AO: tone(hues.teal),
  };
}

const ON_BANNER = { text: '#FFFFFF', soft: '#E6FAEF', well: '#00000030', mark: '#FFD469' };

export const themes: Record<'light' | 'dark', Theme> = {
  light: {
    dark: false,
    page: '#F6F8F8',
    card: figureColors.light.paper,
    sunken: '#EDF1F2',
    line: '#E0E6E8',
    edge: '#CFD7DB',
    text: figureColors.light.ink,
    muted: '#566270',
    scrim: '#0B141980',
    banner: { gradient: ['#0B7F4E', '#05503F'], ...ON_BANNER },
    tones: tonesOf(LIGHT_HUES, '#FFFFFF'),
    figure: figureColors.light,
  },
  dark: {
    dark: true,
    page: '#10181D',
    card: figureColors.dark.paper,
    sunken: '#25333C',
    line: '#2E3D47',
    edge: '#3A4A55',
    text: figureColors.dark.ink,
    muted: '#A9B8C2',
    scrim: '#000000A6',
    banner: { gradient: ['#0B6B45', '#06403A'], ...ON_BANNER },
    tones: tonesOf(DARK_HUES, '#0C161B'),
    figure: figureColors.dark,
  },
};
