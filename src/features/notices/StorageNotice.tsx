import type { ReactNode } from 'react';
import {
  SafeAreaInsetsContext,
  SafeAreaView,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';

import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Layout';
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

/** Puts a strip under the screens, for as long as there is trouble with saving. */
export function StorageNotice({ children }: { children: ReactNode }): ReactNode {
  const insets = useSafeAreaInsets();
  const trouble = useStudyPart(({ storageTrouble }) => storageTrouble);
  return (
    <>
      <SafeAreaInsetsContext value={trouble ? { ...insets, bottom: 0 } : insets}>
        {children}
      </SafeAreaInsetsContext>
      {trouble && <Strip trouble={trouble} />}
    </>
  );
}

function Strip({ trouble }: { trouble: keyof typeof MESSAGES }): ReactNode {
  const styles = useStyles();
  const { dismiss, save } = useActions();
  useAnnouncement(MESSAGES[trouble]);
  return (
    <SafeAreaView edges={['left', 'right', 'bottom']} style={styles.strip}>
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
    </SafeAreaView>
  );
}

const useStyles = createStyles(({ tones }) => ({
  strip: { gap: space.sm, padding: space.md, backgroundColor: tones.wrong.tint },
}));
