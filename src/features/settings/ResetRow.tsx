import { useState, type ReactNode } from 'react';

import { Dialog } from '@/components/Dialog';
import { ListRow } from '@/components/List';
import { useActions } from '@/store/hooks';

export function ResetRow(): ReactNode {
  const { reset } = useActions();
  const [asking, setAsking] = useState(false);
  const confirm = (): void => {
    setAsking(false);
    reset();
  };
  return (
    <>
      <ListRow icon="trash" tone="wrong" title="Reset progress" onPress={() => setAsking(true)} />
      {asking && (
        <Dialog
          icon="trash"
          tone="wrong"
          title="Reset all progress?"
          message="This deletes your answers, exams, mistakes, bookmarks, streak, real scores and settings, and cancels the reminder. You start again at the welcome screen. Your unlock is kept. This cannot be undone."
          actions={[{ label: 'Reset', tone: 'wrong', onPress: confirm }]}
          closeLabel="Cancel"
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
