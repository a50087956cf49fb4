import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useSpring } from '@/hooks/use-motion';
import { useSwipe } from '@/hooks/use-swipe';
import { space } from '@/theme/metrics';

import { IconButton } from './IconButton';
import { Column } from './Layout';
import { Overlay } from './Overlay';
import { SheetFrame } from './SheetFrame';
import { Text } from './Text';

interface Props {
  title: string;
  onClose: () => void;
  footer?: ReactNode;
  /** False when the children are a list that does its own scrolling. */
  scrolls?: boolean;
  children: ReactNode;
}

/** A bottom sheet over the whole screen, closed by a swipe down. */
export function Sheet(props: Props): ReactNode {
  return (
    <Overlay label={props.title} onClose={props.onClose} style={styles.overlay}>
      <Panel {...props} />
    </Overlay>
  );
}

function Panel({ title, onClose, footer, scrolls = true, children }: Props): ReactNode {
  const paddingBottom = useSafeAreaInsets().bottom;
  const offset = useSpring(0, 160);
  const swipe = useSwipe({
    offset,
    rest: 0,
    limit: Infinity,
    onSwipe: (direction) => direction === 'down' && onClose(),
  });
  const heading = (
    <>
      <Text variant="heading" role="heading" maxFontSizeMultiplier={1.5} grow>
        {title}
      </Text>
      <IconButton icon="close" label="Close" onPress={onClose} />
    </>
  );
  return (
    <SheetFrame
      offset={offset}
      swipe={swipe}
      heading={heading}
      style={[styles.sheet, { paddingBottom }]}
    >
      {scrolls ? (
        <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
      ) : (
        children
      )}
      {footer && (
        <Column gap="sm" style={styles.footer}>
          {footer}
        </Column>
      )}
    </SheetFrame>
  );
}

const styles = StyleSheet.create({
  overlay: { justifyContent: 'flex-end' },
  sheet: { maxHeight: '88%' },
  content: { padding: space.lg, paddingTop: space.xs, gap: space.lg },
  footer: { padding: space.lg, paddingTop: space.sm },
});
