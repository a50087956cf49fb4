import { Children, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { useLayout } from '@/hooks/use-layout';
import { space } from '@/theme/metrics';

interface ColumnProps extends ViewProps {
  gap?: keyof typeof space | 'none';
  grow?: boolean;
  center?: boolean;
}

export function Column({ gap = 'md', grow, center, style, ...props }: ColumnProps): ReactNode {
  return (
    <View {...props} style={[styles[gap], grow && styles.grow, center && styles.center, style]} />
  );
}

interface RowProps extends Omit<ColumnProps, 'center'> {
  wrap?: boolean;
  /** Lines the children up by their tops instead of their middles. */
  top?: boolean;
  /** Pushes the children to the two ends. */
  spread?: boolean;
}

export function Row({ gap = 'md', grow, wrap, top, spread, style, ...props }: RowProps): ReactNode {
  const options = [grow && styles.grow, wrap && styles.wrap, spread && styles.spread];
  return (
    <View
      {...props}
      style={[styles.row, styles[gap], top ? styles.top : styles.center, options, style]}
    />
  );
}

interface GridProps {
  /** The narrowest that a cell may be with text at its normal size. */
  cellWidth?: number;
  maxColumns?: number;
  children: ReactNode;
}

/** Equal cells, in fewer columns as the screen narrows or the text grows. */
export function Grid({ cellWidth = 170, maxColumns = 2, children }: GridProps): ReactNode {
  const { textRoom } = useLayout();
  const columns = Math.min(Math.max(Math.floor(textRoom / cellWidth), 1), maxColumns);
  return (
    <View style={[styles.row, styles.wrap, styles.grid]}>
      {Children.map(
        children,
        (child) =>
          child && (
            <View style={[styles.cell, { flexBasis: `${Math.floor(100 / columns)}%` }]}>
              {child}
            </View>
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  none: {},
  xs: { gap: space.xs },
  sm: { gap: space.sm },
  md: { gap: space.md },
  lg: { gap: space.lg },
  xl: { gap: space.xl },
  xxl: { gap: space.xxl },
  huge: { gap: space.huge },
  row: { flexDirection: 'row' },
  grow: { flex: 1 },
  wrap: { flexWrap: 'wrap' },
  top: { alignItems: 'flex-start' },
  center: { alignItems: 'center' },
  spread: { justifyContent: 'space-between' },
  grid: { margin: -space.md / 2 },
  cell: { flexGrow: 1, padding: space.md / 2 },
});
