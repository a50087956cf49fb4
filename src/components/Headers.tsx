import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { MIN_TARGET, space } from '@/theme/metrics';

import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { Text } from './Text';

interface Props {
  title: string;
  /** Controls at the far end. */
  children?: ReactNode;
}

/** The header of a screen above the tabs. */
export function BackHeader({ title, children }: Props): ReactNode {
  const navigation = useNavigation();
  return (
    <>
      <IconButton icon="arrow-back" label="Back" onPress={navigation.goBack} />
      <Text variant="heading" role="heading" maxFontSizeMultiplier={1.5} grow>
        {title}
      </Text>
      {children}
    </>
  );
}

/** A tab's large title, which scrolls away with its content. */
export function TabTitle({ title, hint, children }: Props & { hint?: string }): ReactNode {
  return (
    <Column gap="none" style={styles.tabTitle}>
      <Row gap="sm" wrap style={styles.titleRow}>
        <Text variant="display" role="heading" style={styles.title}>
          {title}
        </Text>
        {children}
      </Row>
      {hint !== undefined && <Text muted>{hint}</Text>}
    </Column>
  );
}

const styles = StyleSheet.create({
  tabTitle: { marginTop: space.xs, marginBottom: -space.xs },
  titleRow: { minHeight: MIN_TARGET },
  title: { flexGrow: 1 },
});
