import { useWindowDimensions } from 'react-native';

import { CONTENT_WIDTH } from '@/theme/metrics';

const TABLET_SHORT_SIDE = 744;
const ROOM_FOR_ICONS = 260;

interface Layout {
  /** A tablet on its side shows the tabs as a rail. */
  hasRail: boolean;
  /** The width that content has, in points of text at its normal size. */
  textRoom: number;
  /** With very large text, an icon beside words gives way to them. */
  roomForIcons: boolean;
}

export function useLayout(): Layout {
  const { width, height, fontScale } = useWindowDimensions();
  const textRoom = Math.min(width, CONTENT_WIDTH) / Math.max(fontScale, 1);
  return {
    hasRail: width > height && height >= TABLET_SHORT_SIDE,
    textRoom,
    roomForIcons: textRoom >= ROOM_FOR_ICONS,
  };
}
