import type { ReactNode } from 'react';
import {
  FlatList,
  KeyboardAvoidingView,
  Platform,
  ScrollView,
  View,
  type FlatListProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CONTENT_WIDTH, space } from '@/theme/metrics';
import { createStyles } from '@/theme/use-theme';

/** On iOS a scroll view makes room for the keyboard and shows the focused field. On Android the frame does. */
const KEYBOARD = {
  automaticallyAdjustKeyboardInsets: true,
  keyboardDismissMode: 'interactive',
  keyboardShouldPersistTaps: 'handled',
} as const;

interface Props {
  /** Pinned above and below the children. A tab has neither, and its tab bar clears the home bar. */
  header?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

/** The frame of every screen. It keeps clear of the system bars and the keyboard. */
export function Screen({ header, footer, children }: Props): ReactNode {
  const styles = useStyles();
  const { top, bottom, left, right } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      enabled={Platform.OS === 'android'}
      style={[styles.screen, { paddingTop: top, paddingLeft: left, paddingRight: right }]}
    >
      {header && <View style={[styles.column, styles.header]}>{header}</View>}
      <View style={styles.body}>{children}</View>
      {(header || footer) && (
        <View style={[Boolean(footer) && styles.footer, { paddingBottom: bottom }]}>
          {footer && <View style={[styles.column, styles.actions]}>{footer}</View>}
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

/** A screen's content, in one scrolling column. */
export function Scroll({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView tabIndex={0} {...KEYBOARD} contentContainerStyle={[styles.column, styles.content]}>
      {children}
    </ScrollView>
  );
}

/** The same column for a long list, of which only the rows near the screen are drawn. */
export function LongList<Item>(props: FlatListProps<Item>): ReactNode {
  const styles = useStyles();
  return (
    <FlatList
      initialNumToRender={4}
      updateCellsBatchingPeriod={0}
      maxToRenderPerBatch={4}
      windowSize={5}
      {...KEYBOARD}
      contentContainerStyle={[styles.column, styles.content, styles.list]}
      {...props}
    />
  );
}

const useStyles = createStyles((theme) => ({
  screen: { flex: 1, backgroundColor: theme.page },
  column: { width: '100%', maxWidth: CONTENT_WIDTH, alignSelf: 'center' },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: 56,
    paddingHorizontal: space.sm,
  },
  body: { flex: 1, overflow: 'hidden' },
  content: {
    flexGrow: 1,
    gap: space.xl,
    padding: space.lg,
    paddingTop: space.sm,
    paddingBottom: space.xxl,
  },
  list: { gap: space.md },
  footer: { backgroundColor: theme.card, borderTopWidth: 1, borderColor: theme.line },
  actions: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.md },
}));
