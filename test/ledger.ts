export const UNLOCK = 'the unlock';
export const answerFact = (sessionId, questionId) => `answer ${sessionId} ${questionId}`;
export const bookmarkFact = (questionId) => `bookmark ${questionId}`;

/** An exam's choice and the attempt that it becomes are the same fact. */
function factsOf({ attempts, sessions, bookmarks, profile }) {
  const facts = new Map(bookmarks.map(({ questionId }) => [bookmarkFact(questionId), true]));
  for (const { id, choices = {} } of sessions)
    for (const questionId in choices)
      facts.set(answerFact(id, questionId), choices[questionId].index);
  for (const { sessionId, questionId, chosenIndex } of attempts)
    facts.set(answerFact(sessionId, questionId), chosenIndex ?? undefined);
  return facts.set(UNLOCK, profile.unlocked);
}

/**
 * A model of what storage may hold, kept from what the user did. A change may or may not survive
 * until it has been saved, and from then on it must. A fact that is absent is `undefined`.
 */
export function newLedger(saved) {
  const exactly = (facts) => new Map([...facts].map(([fact, value]) => [fact, [value]]));
  let allowed = exactly(factsOf(saved));
  const unsaved = new Map();
  const valuesOf = (fact) => allowed.get(fact) ?? [undefined];

  function allow(fact, value) {
    allowed.set(fact, [...valuesOf(fact), value]);
    unsaved.delete(fact);
  }

  function change(fact, value) {
    allow(fact, value);
    unsaved.set(fact, value);
  }

  return {
    change,
    /** For a change that something on an unread page may outrank. */
    allow,
    reset() {
      for (const fact of allowed.keys()) if (fact !== UNLOCK) change(fact, undefined);
    },
    saved() {
      unsaved.forEach((value, fact) => allowed.set(fact, [value]));
      unsaved.clear();
    },
    killed: () => unsaved.clear(),
    /** What a launch that read everything lost or made up. What it showed must then stay. */
    audit(study) {
      const found = factsOf(study);
      const faults = [...new Set([...allowed.keys(), ...found.keys()])]
        .filter((fact) => !valuesOf(fact).includes(found.get(fact)))
        .map((fact) => `${fact} is ${found.get(fact)}, not ${valuesOf(fact).map(String)}`);
      allowed = exactly(found);
      return faults;
    },
  };
}
