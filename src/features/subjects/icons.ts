import type { IconName } from '@/components/Icon';
import type { Domain } from '@/types/content';

export const SUBJECT_ICONS: Record<Domain, IconName> = {
  AR: 'calculator',
  MK: 'shapes',
  WK: 'chatbubble-ellipses',
  PC: 'book',
  GS: 'flask',
  EI: 'hardware-chip',
  AI: 'car-sport',
  SI: 'hammer',
  MC: 'cog',
  AO: 'extension-puzzle',
};
