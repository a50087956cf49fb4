import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path, Text as SvgText } from 'react-native-svg';

import { labelAttributes, pathAttributes } from '@/lib/svg-attributes';
import type { FigureColors } from '@/theme/figure-colors';
import { fonts } from '@/theme/typography';
import { useTheme } from '@/theme/use-theme';
import type { Drawing, Shape } from '@/types/figure';

const MOST_ZOOM = 1.3;

function draw(shapes: Shape[], colors: FigureColors): ReactNode {
  return shapes.map((shape, index) => {
    switch (shape.kind) {
      case 'path':
        return <Path key={index} {...pathAttributes(shape, colors)} />;
      case 'label':
        return (
          <SvgText key={index} fontFamily={fonts.bold} {...labelAttributes(shape, colors)}>
            {shape.text}
          </SvgText>
        );
      case 'group':
        return (
          <G key={index} transform={shape.transform}>
            {draw(shape.shapes, colors)}
          </G>
        );
    }
  });
}

export function DrawingView({ drawing }: { drawing: Drawing }): ReactNode {
  const { description, width, height, shapes } = drawing;
  const colors = useTheme().figure;
  return (
    <View
      accessible
      role="img"
      aria-label={description}
      style={[styles.frame, { maxWidth: width * MOST_ZOOM }]}
    >
      <View aria-hidden style={{ aspectRatio: width / height }}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
          {draw(shapes, colors)}
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', alignSelf: 'center', pointerEvents: 'box-only' },
});
