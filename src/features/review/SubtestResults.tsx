import type { ReactNode } from 'react';

import { Card } from '@/components/Card';
import { Section } from '@/components/Section';
import { accuracy } from '@/domain/study/readiness';
import type { DomainResult } from '@/domain/study/results';

import { SubjectMeter } from '../subjects/SubjectMeter';

interface Props {
  title: string;
  results: DomainResult[];
  detail?: (result: DomainResult) => string;
}

export function SubtestResults({ title, results, detail }: Props): ReactNode {
  return (
    <Section title={title}>
      <Card>
        {results.map((result) => (
          <SubjectMeter
            key={result.domain}
            domain={result.domain}
            share={accuracy(result)}
            value={`${result.correct} of ${result.total}`}
            detail={detail?.(result)}
          />
        ))}
      </Card>
    </Section>
  );
}
