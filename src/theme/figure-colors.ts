import type { Paint } from '@/types/figure';

export type FigureColors = Record<Paint, string>;

export const figureColors: Record<'light' | 'dark', FigureColors> = {
  light: {
    ink: '#1C2530',
    soft: '#566270',
    cool: '#0A62AD',
    warm: '#A8430A',
    paper: '#FFFFFF',
    shade: '#E4E9EE',
    coolWash: '#D6ECFC',
    warmWash: '#FCE8CC',
  },
  dark: {
    ink: '#EEF3F6',
    soft: '#B0BEC8',
    cool: '#7CC7FF',
    warm: '#FFB471',
    paper: '#1A252C',
    shade: '#33434D',
    coolWash: '#17405E',
    warmWash: '#503A20',
  },
};
