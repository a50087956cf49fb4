import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { MASCOT_SIZE, mascotArt, type Pose } from './art';

export function Mascot({ pose, size = 110 }: { pose: Pose; size?: number }): ReactNode {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={`0 0 ${MASCOT_SIZE} ${MASCOT_SIZE}`}>
        {mascotArt(pose).map((stroke, index) => (
          <Path key={index} {...stroke} />
        ))}
      </Svg>
    </View>
  );
}
