import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { hasFraction, wordsWithFractions, type Piece } from '@/lib/fractions';
import { typography } from '@/theme/typography';
import { createStyles } from '@/theme/use-theme';

import { Text, type TextProps } from './Text';

/** Of a space in Nunito, in ems. */
const SPACE_WIDTH = 0.27;

interface Props extends Pick<TextProps, 'variant' | 'grow'> {
  children: string;
}

/** Text whose fractions are stacked, so that 2 3/4 cannot be read as 23/4. */
export function MathText(props: Props): ReactNode {
  return hasFraction(props.children) ? <StackedText {...props} /> : <Text {...props} />;
}

function StackedText({ children, variant = 'body', grow }: Props): ReactNode {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const { fontSize } = typography[variant];
  const columnGap = SPACE_WIDTH * fontSize * fontScale;
  const term = { fontSize: fontSize - 2, lineHeight: fontSize + 1, paddingHorizontal: 2 };
  const draw = (piece: Piece, index: number): ReactNode =>
    typeof piece === 'string' ? (
      <Text key={index} variant={variant}>
        {piece}
      </Text>
    ) : (
      <View key={index} style={styles.fraction}>
        <Text variant={variant} center style={term}>
          {piece.top}
        </Text>
        <View style={styles.bar} />
        <Text variant={variant} center style={term}>
          {piece.bottom}
        </Text>
      </View>
    );
  return (
    <View
      accessible
      role="math"
      aria-label={children}
      style={[styles.lines, grow && styles.grow, { columnGap }]}
    >
      {wordsWithFractions(children).map((word, index) =>
        word.length === 1 ? (
          word.map((piece) => draw(piece, index))
        ) : (
          <View key={index} style={styles.word}>
            {word.map(draw)}
          </View>
        ),
      )}
    </View>
  );
}

const useStyles = createStyles((theme) => ({
  lines: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  grow: { flex: 1 },
  word: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
  fraction: { marginHorizontal: 2, marginVertical: 1, flexShrink: 1 },
  bar: { height: 1.5, borderRadius: 1, backgroundColor: theme.text },
}));
