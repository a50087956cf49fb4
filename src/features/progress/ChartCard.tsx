import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Text as SvgText } from 'react-native-svg';

import { Card } from '@/components/Card';
import { Section } from '@/components/Section';
import { useWidth } from '@/hooks/use-width';
import { fonts } from '@/theme/typography';
import { useTheme } from '@/theme/use-theme';

interface Props {
  title: string;
  /** Shown under the title, and spoken for the chart. */
  summary: string;
  height: number;
  /** Draws at the chart's real width, so that its labels are never scaled. */
  draw: (width: number) => ReactNode;
}

export function ChartCard({ title, summary, height, draw }: Props): ReactNode {
  const [width, measure] = useWidth();
  return (
    <Card>
      <Section title={title} hint={summary}>
        <View
          accessible
          role="img"
          aria-label={`${title} chart. ${summary}`}
          onLayout={measure}
          style={{ height }}
        >
          {width > 0 && (
            <Svg width={width} height={height}>
              {draw(width)}
            </Svg>
          )}
        </View>
      </Section>
    </Card>
  );
}

interface LabelProps {
  x: number;
  /** The middle of the text. */
  y: number;
  anchor: 'start' | 'middle' | 'end';
  children: string | number;
}

export function ChartLabel({ x, y, anchor, children }: LabelProps): ReactNode {
  return (
    <SvgText
      x={x}
      y={y + 4}
      textAnchor={anchor}
      fontFamily={fonts.bold}
      fontSize={12}
      fill={useTheme().muted}
    >
      {children}
    </SvgText>
  );
}
