import type { Attempt, MistakeEntry } from '@/types/study';

/**
 * Each question's latest attempt decides: a wrong one lists it and a right one clears it.
 * Applying the same attempts twice changes nothing.
 */
export function updateMistakes(mistakes: MistakeEntry[], attempts: Attempt[]): MistakeEntry[] {
  const latest = new Map<string, Attempt>();
  for (const attempt of attempts) latest.set(attempt.questionId, attempt);

  const entries = new Map(mistakes.map((entry) => [entry.questionId, entry]));
  for (const { questionId, correct, answeredAt } of latest.values()) {
    const entry = entries.get(questionId);
    if (correct) entries.delete(questionId);
    else if (entry?.lastWrongAt !== answeredAt) {
      entries.set(questionId, {
        questionId,
        addedAt: entry?.addedAt ?? answeredAt,
        lastWrongAt: answeredAt,
      });
    }
  }
  return [...entries.values()];
}
