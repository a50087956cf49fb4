import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Path } from 'react-native-svg';

import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { border, space } from '@/theme/metrics';
import { createStyles, useTheme } from '@/theme/use-theme';

interface Props {
  /** Each question has a page of its own, which is kept while the pad is closed. */
  page: string;
  open: boolean;
  onClose: () => void;
}

export function ScratchPad({ page, open, onClose }: Props): ReactNode {
  const [pages, setPages] = useState<Partial<Record<string, string[]>>>({});
  const change = (edit: (strokes: string[]) => string[]): void =>
    setPages((all) => ({ ...all, [page]: edit(all[page] ?? []) }));
  return open && <Paper strokes={pages[page]} onChange={change} onClose={onClose} />;
}

interface PaperProps {
  /** SVG path data. */
  strokes: string[] | undefined;
  onChange: (edit: (strokes: string[]) => string[]) => void;
  onClose: () => void;
}

function Paper({ strokes = [], onChange, onClose }: PaperProps): ReactNode {
  const styles = useStyles();
  const { cool } = useTheme().figure;
  const blank = strokes.length === 0;
  const pen = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .maxPointers(1)
    // The tiny first line makes a tap leave a dot, as for a decimal point.
    .onBegin(({ x, y }) => onChange((drawn) => [...drawn, `M${x.toFixed(1)} ${y.toFixed(1)}l.1 0`]))
    .onUpdate(({ x, y }) =>
      onChange((drawn) =>
        drawn.map((stroke, index) =>
          index < drawn.length - 1 ? stroke : `${stroke}L${x.toFixed(1)} ${y.toFixed(1)}`,
        ),
      ),
    );
  return (
    <View style={styles.pad}>
      <Row gap="none" style={styles.tools}>
        <Text variant="overline" muted maxFontSizeMultiplier={1.3} grow>
          Scratch pad
        </Text>
        <IconButton
          icon="arrow-undo"
          label="Undo"
          disabled={blank}
          onPress={() => onChange((drawn) => drawn.slice(0, -1))}
        />
        <IconButton
          icon="trash-outline"
          label="Clear"
          disabled={blank}
          onPress={() => onChange(() => [])}
        />
        <IconButton icon="chevron-down" label="Close the pad" onPress={onClose} />
      </Row>
      <GestureDetector gesture={pen}>
        <View
          accessible
          role="img"
          aria-label="Drawing area"
          collapsable={false}
          style={styles.paper}
        >
          <Svg width="100%" height="100%">
            <Path
              d={strokes.join('')}
              fill="none"
              stroke={cool}
              strokeWidth={3}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          </Svg>
        </View>
      </GestureDetector>
    </View>
  );
}

const useStyles = createStyles((theme) => ({
  pad: {
    height: '48%',
    backgroundColor: theme.card,
    borderTopWidth: border.width,
    borderColor: theme.edge,
  },
  tools: { paddingLeft: space.lg, paddingRight: space.sm, backgroundColor: theme.sunken },
  paper: { flex: 1, overflow: 'hidden', pointerEvents: 'box-only' },
}));
