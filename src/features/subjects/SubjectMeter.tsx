import type { ReactNode } from 'react';
import Svg, { Rect } from 'react-native-svg';

import { IconTile } from '@/components/Icon';
import { Column, Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { SUBTEST_NAMES } from '@/content/names';
import { useTheme } from '@/theme/use-theme';
import type { Domain } from '@/types/content';

import { SUBJECT_ICONS } from './icons';

const BAR = { height: 9, rx: 4.5 };

interface Props {
  domain: Domain;
  /** From 0 to 1. */
  share: number | undefined;
  value: string;
  detail?: string;
}

/** One subtest's bar in a chart, with its name and figure written out. */
export function SubjectMeter({ domain, share = 0, value, detail }: Props): ReactNode {
  const { tones, line } = useTheme();
  return (
    <Row>
      <IconTile name={SUBJECT_ICONS[domain]} tone={domain} size={36} />
      <Column gap="xs" grow>
        <Row gap="xs" wrap spread>
          <Text variant="label">{SUBTEST_NAMES[domain]}</Text>
          <Text variant="label" tone={domain}>
            {value}
          </Text>
        </Row>
        <Svg width="100%" height={BAR.height}>
          <Rect {...BAR} width="100%" fill={line} />
          <Rect {...BAR} width={`${share * 100}%`} fill={tones[domain].fill} />
        </Svg>
        {detail !== undefined && (
          <Text variant="caption" muted>
            {detail}
          </Text>
        )}
      </Column>
    </Row>
  );
}
