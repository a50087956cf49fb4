import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { radius, space } from '@/theme/metrics';

import { Raised, type RaisedProps } from './Raised';

interface Props extends RaisedProps {
  /** Fills the height of its cell in a grid. */
  tile?: boolean;
}

export function Card({ tile, style, ...props }: Props): ReactNode {
  return <Raised {...props} style={[styles.card, tile && styles.tile, style]} />;
}

const styles = StyleSheet.create({
  card: { padding: space.lg, gap: space.md, borderRadius: radius.xl },
  tile: { flexGrow: 1, padding: 14, gap: space.sm },
});
