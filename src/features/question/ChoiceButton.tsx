import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/Icon';
import { Row } from '@/components/Layout';
import { MathText } from '@/components/MathText';
import { Raised } from '@/components/Raised';
import { Text } from '@/components/Text';
import { choiceLetter } from '@/lib/choice-letter';
import { feelSelection } from '@/lib/haptics';
import type { ToneName } from '@/theme/colors';
import { radius, space } from '@/theme/metrics';
import { createStyles, useTheme } from '@/theme/use-theme';
import type { Drawing } from '@/types/figure';

import { DrawingView } from './DrawingView';

export type ChoiceState = 'idle' | 'chosen' | 'right' | 'wrong';

const STATES: Record<ChoiceState, { tone?: ToneName; icon?: IconName; spoken?: string }> = {
  idle: {},
  chosen: { tone: 'selected' },
  right: { tone: 'primary', icon: 'checkmark-circle', spoken: 'correct answer' },
  wrong: { tone: 'wrong', icon: 'close-circle', spoken: 'your answer, incorrect' },
};

interface Props {
  index: number;
  text: string;
  picture: Drawing | undefined;
  state: ChoiceState;
  checked: boolean;
  locked: boolean;
  onChoose?: (index: number) => void;
}

export function ChoiceButton({
  index,
  text,
  picture,
  state,
  checked,
  locked,
  onChoose,
}: Props): ReactNode {
  const styles = useStyles();
  const { tones } = useTheme();
  const { tone, icon, spoken } = STATES[state];
  const letter = choiceLetter(index);
  const choose = (): void => {
    feelSelection();
    onChoose?.(index);
  };
  return (
    <Raised
      role="radio"
      aria-checked={checked}
      aria-label={`${letter}. ${picture?.description ?? text}${spoken ? ` (${spoken})` : ''}`}
      tone={tone}
      look="tinted"
      disabled={locked}
      onPress={choose}
      style={picture ? styles.picture : styles.words}
    >
      <Row spread aria-hidden>
        <View style={[styles.badge, tone && { backgroundColor: tones[tone].fill }]}>
          <Text variant="label" color={tone && tones[tone].on} muted>
            {letter}
          </Text>
        </View>
        {!picture && (
          <MathText variant="strong" grow>
            {text}
          </MathText>
        )}
        <View style={styles.mark}>{icon && <Icon name={icon} tone={tone} />}</View>
      </Row>
      {picture && (
        <View aria-hidden>
          <DrawingView drawing={picture} />
        </View>
      )}
    </Raised>
  );
}

const useStyles = createStyles((theme) => ({
  words: {
    minHeight: 56,
    justifyContent: 'center',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  picture: { flexBasis: '40%', flexGrow: 1, padding: 6 },
  badge: {
    minWidth: 28,
    minHeight: 28,
    paddingHorizontal: 6,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.sm,
    backgroundColor: theme.sunken,
  },
  // Its room is kept, so that grading does not rewrap the choice.
  mark: { width: 22 },
}));
