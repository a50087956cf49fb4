import { useState } from 'react';

import { scales } from '@/content/scales';
import { readSheet, SHEET_INPUTS, type SheetFields } from '@/domain/coach/score-entry';
import { sheetEstimate } from '@/domain/scores/estimate';
import { judgeBy } from '@/domain/scores/verdict';
import { recordOf } from '@/lib/lists';
import { useActions, useProfile, useStudyPart } from '@/store/hooks';
import type { ScoreSheet } from '@/types/study';

import { useTarget } from '../scores/use-target';

interface SheetForm {
  fields: SheetFields;
  /** Empty until the user first tries to save. */
  errors: SheetFields;
  status: 'untouched' | 'edited' | 'done';
  edit: (change: SheetFields) => void;
  save: () => void;
  /** Missing when no scores are saved. */
  remove?: () => void;
}

export function useSheetForm(): SheetForm {
  const { changeSettings, showSource } = useActions();
  const { scoreSheet } = useProfile();
  const { goal } = useTarget();
  const today = useStudyPart((study) => study.today);
  const [status, setStatus] = useState<SheetForm['status']>('untouched');
  const [tried, setTried] = useState(false);
  const [fields, setFields] = useState<SheetFields>(() => ({
    date: scoreSheet?.date,
    ...recordOf(SHEET_INPUTS, (input) => scoreSheet?.scores[input]?.toString()),
  }));
  const { sheet, errors } = readSheet(fields, today, scales);

  const finish = (saved: ScoreSheet | undefined): void => {
    changeSettings({ scoreSheet: saved });
    // A sheet too partial to judge the goal does not take the place of an estimate that can.
    const verdict = saved && judgeBy(sheetEstimate(saved.scores, scales), scales)(goal.routes);
    if (verdict?.status !== 'unknown') showSource('sheet');
    setStatus('done');
  };
  return {
    fields,
    errors: tried ? errors : {},
    status,
    edit(change) {
      setStatus('edited');
      setFields((before) => ({ ...before, ...change }));
    },
    save: () => (sheet ? finish(sheet) : setTried(true)),
    remove: scoreSheet && (() => finish(undefined)),
  };
}
