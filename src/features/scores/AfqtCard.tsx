import type { ReactNode } from 'react';

import { Card } from '@/components/Card';
import { Column, Row } from '@/components/Layout';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import { scales } from '@/content/scales';
import { afqtRange, isEarlyRead, scoreOn } from '@/domain/scores/estimate';
import { afqtCategory } from '@/domain/scores/line-score';
import type { Source } from '@/domain/scores/sources';

import { AfqtScale } from './AfqtScale';
import { useBasis } from './use-basis';
import { useTarget } from './use-target';

export function AfqtCard({ source }: { source: Source }): ReactNode {
  const { estimate, kind } = source;
  const basis = useBasis(source);
  const afqt = scoreOn(scales.afqt, estimate, scales);
  const missing =
    kind === 'sheet'
      ? 'It needs AR, MK and VE, or WK and PC in place of VE.'
      : 'Answer some math or verbal questions to see yours.';
  return (
    <Card>
      <Row gap="sm" wrap spread>
        <Text variant="heading" role="heading">
          AFQT
        </Text>
        <Row gap="xs" wrap>
          {isEarlyRead([scales.afqt], estimate, scales) && <Tag tone="accent" label="early read" />}
          <Tag label={kind === 'sheet' ? 'from your real scores' : 'practice estimate'} />
        </Row>
      </Row>
      {afqt !== undefined && <AfqtFigure afqt={afqt} source={source} />}
      <Text variant="small" muted>
        Based on {basis}. The AFQT ranks your math and verbal skills from 1 to 99 among young
        adults, and decides whether you can enlist.
        {afqt === undefined && ` ${missing}`}
      </Text>
    </Card>
  );
}

function AfqtFigure({ afqt, source: { estimate } }: { afqt: number; source: Source }): ReactNode {
  const { branch, floor } = useTarget();
  const range = afqtRange(afqt, estimate);
  const tone = afqt >= floor.min ? 'primary' : 'accent';
  const category = `Category ${afqtCategory(afqt, scales)?.code}`;
  return (
    <>
      <Row gap="lg" wrap>
        <Text variant="score" tone={tone} testID="afqt">
          {afqt}
        </Text>
        <Column gap="none">
          {estimate.band > 0 && (
            <Text variant="strong">
              Range {range.low}–{range.high}
            </Text>
          )}
          <Text variant="strong" muted>
            {category}
          </Text>
        </Column>
      </Row>
      <AfqtScale
        afqt={afqt}
        {...range}
        tone={tone}
        minimum={floor.min}
        minimumLabel={`${branch?.minAfqtFrom ?? branch?.name ?? 'Usual'} minimum`}
      />
      {branch?.minAfqtFrom !== undefined && (
        <Text variant="small" muted>
          No minimum was found for the {branch.name}, so this is the {branch.minAfqtFrom}’s.
        </Text>
      )}
    </>
  );
}
