import type { ReactNode } from 'react';

import { Card } from '@/components/Card';
import { Entry } from '@/components/List';
import { MascotMessage } from '@/components/mascot/MascotMessage';
import { bank } from '@/content/bank';
import { SUBTEST_NAMES } from '@/content/names';
import { count } from '@/lib/words';
import { DOMAINS, FORM_IDS } from '@/types/content';
import type { Wanted } from '@/types/routes';

function reason(wanted: Wanted): string {
  switch (wanted.kind) {
    case 'quiz':
      return 'You have used today’s free Quick Quiz. The next one comes tomorrow.';
    case 'exam':
      return `Form ${wanted.formId} is part of the unlock.`;
    case 'rehearsal':
      return 'Rehearsals are part of the unlock.';
    case 'questions':
      return `The rest of ${SUBTEST_NAMES[wanted.domain]} is part of the unlock.`;
    case 'everything':
      return 'Pay once and keep it all.';
  }
}

/** Why the Paywall opened, and what the unlock gives. */
export function Offer({ wanted }: { wanted: Wanted }): ReactNode {
  const questions = DOMAINS.flatMap(bank.inDomain);
  const free = questions.filter((question) => question.free);
  return (
    <>
      <MascotMessage pose="cheer" title="Unlock all of Muster" hint={reason(wanted)} />
      <Card>
        <Entry
          icon="library"
          tone="AR"
          title={`All ${count(questions.length, 'question')}`}
          detail={`Up from ${free.length}, each fully explained`}
        />
        <Entry
          icon="document-text"
          tone="MK"
          title={count(FORM_IDS.length, 'full timed exam')}
          detail={`${bank.form('A').questionIds.length} questions each, with scores`}
        />
        <Entry
          icon="stopwatch"
          tone="WK"
          title="Test-day rehearsals"
          detail="Each subtest on its real clock"
        />
        <Entry
          icon="flash"
          tone="accent"
          title="Unlimited Quick Quizzes"
          detail="As many a day as you like"
        />
      </Card>
    </>
  );
}
