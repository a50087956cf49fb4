import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Column, Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useActions, useStudyPart } from '@/store/hooks';
import { space } from '@/theme/metrics';
import { createStyles } from '@/theme/use-theme';

const MESSAGES = {
  read: 'Some saved progress could not be read. It has not been deleted, and Muster will try again when it next starts.',
  write:
    'Your latest progress could not be saved. Free up some space on this device, then try again.',
};

/** A strip under every screen, for as long as there is trouble with saving. */
export function StorageNotice(): ReactNode {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const { dismiss, save } = useActions();
  const trouble = useStudyPart(({ storageTrouble }) => storageTrouble);
  useAnnouncement(trouble && MESSAGES[trouble]);
  if (!trouble) return null;
  return (
    <Column gap="sm" style={[styles.strip, { paddingBottom: bottom + space.md }]}>
      <Row gap="sm">
        <Icon name="warning" tone="wrong" />
        <Text variant="small" role="alert" maxFontSizeMultiplier={1.3} grow>
          {MESSAGES[trouble]}
        </Text>
        <IconButton icon="close" label="Dismiss" onPress={() => dismiss('storageTrouble')} />
      </Row>
      {trouble === 'write' && (
        <Button quiet small tone="wrong" label="Try again" onPress={() => void save()} />
      )}
    </Column>
  );
}

const useStyles = createStyles(({ tones }) => ({
  strip: { padding: space.md, backgroundColor: tones.wrong.tint },
}));
