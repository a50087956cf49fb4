import Constants from 'expo-constants';
import type { ReactNode } from 'react';

import { BackHeader } from '@/components/Headers';
import { List, ListRow } from '@/components/List';
import { Screen, Scroll } from '@/components/Screen';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { PurchaseSettings } from '@/features/purchase/PurchaseSettings';
import { ExamDateField } from '@/features/settings/ExamDateField';
import { DISCLAIMER, PRIVACY } from '@/features/settings/legal';
import { ReminderFields } from '@/features/settings/ReminderFields';
import { ResetRow } from '@/features/settings/ResetRow';
import { TargetSettings } from '@/features/settings/TargetSettings';
import { useActions, useProfile } from '@/store/hooks';
import type { ScreenProps } from '@/types/routes';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactNode {
  const profile = useProfile();
  const { changeSettings } = useActions();
  return (
    <Screen header={<BackHeader title="Settings" />}>
      <Scroll>
        <Section title="Schedule">
          <ExamDateField
            value={profile.examDate}
            onChange={(examDate) => changeSettings({ examDate })}
          />
          <ReminderFields value={profile} onChange={changeSettings} />
        </Section>
        <Section title="Target">
          <TargetSettings />
        </Section>
        <Section title="Purchase">
          <PurchaseSettings />
        </Section>
        <Section title="About">
          <List>
            <ListRow
              icon="library"
              tone="AR"
              title="Sources"
              onPress={() => navigation.navigate('Sources')}
            />
            <ListRow title="Disclaimer" detail={DISCLAIMER} />
            <ListRow title="Privacy" detail={PRIVACY} />
          </List>
        </Section>
        <List>
          <ResetRow />
        </List>
        <Text variant="small" muted center>
          Muster {Constants.expoConfig?.version}
        </Text>
      </Scroll>
    </Screen>
  );
}
