import type { ReactNode } from 'react';

import { List, ListCell } from '@/components/List';
import { Section } from '@/components/Section';
import { SUBTEST_NAMES } from '@/content/names';
import { LATEST_COUNTED } from '@/domain/study/history';
import { accuracy, countedDomains, tally } from '@/domain/study/readiness';
import { useNav } from '@/hooks/use-nav';
import { recordOf, sortBy } from '@/lib/lists';
import { percent } from '@/lib/words';
import { useStudyPart } from '@/store/hooks';
import { AFQT_FIRST, DOMAINS } from '@/types/content';

import { SubjectMeter } from '../subjects/SubjectMeter';

export function AccuracyChart(): ReactNode {
  const nav = useNav();
  const history = useStudyPart((study) => study.history);
  const shares = recordOf(DOMAINS, (domain) => accuracy(tally(history.byDomain[domain])));
  const [lowest, ...others] = sortBy(countedDomains(history), (domain) => shares[domain] ?? 0);
  const weakest =
    lowest && others.some((other) => shares[other] !== shares[lowest])
      ? ` Lowest: ${SUBTEST_NAMES[lowest]}.`
      : '';
  return (
    <Section
      title="Accuracy by subtest"
      hint={`Your last ${LATEST_COUNTED} answers in each.${weakest} Tap one to drill it.`}
    >
      <List>
        {AFQT_FIRST.map((domain) => (
          <ListCell key={domain} onPress={() => nav.navigate('Drill', { domain })}>
            <SubjectMeter domain={domain} share={shares[domain]} value={percent(shares[domain])} />
          </ListCell>
        ))}
      </List>
    </Section>
  );
}
