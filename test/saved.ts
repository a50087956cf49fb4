import { bank } from '@/content/bank';
import { timestamp } from '@/domain/study/days';
import { cleanSlate } from '@/domain/study/profile';

/** What an onboarded user has saved, with `profile` and `rows` laid over the defaults. */
export function saved(profile = {}, rows = {}) {
  const empty = cleanSlate(false);
  return { ...empty, ...rows, profile: { ...empty.profile, onboarded: true, ...profile } };
}

export const wrongIndex = (question) => (question.correctIndex + 1) % question.choices.length;

/** Attempts on distinct paid questions, from `{ AR: [right, total], ... }`. */
export function attemptsFor(tallies, time = Date.now() - 2 * 86_400_000) {
  return Object.entries(tallies).flatMap(([domain, [right, total]]) =>
    bank
      .inDomain(domain)
      .filter(({ free }) => !free)
      // Every third, so that the answers spread over the topics.
      .filter((_, index, all) => total * 3 > all.length || index % 3 === 0)
      .slice(0, total)
      .map((question, index) => {
        const correct =
          Math.floor(((index + 1) * right) / total) > Math.floor((index * right) / total);
        return {
          id: `attempt-${question.id}`,
          sessionId: 'earlier',
          questionId: question.id,
          chosenIndex: correct ? question.correctIndex : wrongIndex(question),
          correct,
          answeredAt: timestamp(time),
          timeMs: 20_000,
        };
      }),
  );
}
