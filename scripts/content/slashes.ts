import { type Piece, wordsWithFractions } from '@/lib/fractions';
import type { Domain } from '@/types/content';

/** A sign or bracket may touch a fraction, shown as #. Anything else was meant to be part of it. */
const STANDS_CLEAR = /^[“([|−]*\d*#[%°]?(?:[)\]|][⁻⁰¹²³⁴-⁹]*)*(?:-\w+)*[.,;:?”)]*$/;
const WHOLE_NUMBER = /^\d+$/;

function shownAs(word: Piece[], bar: (top: string, bottom: string) => string): string {
  return word
    .map((piece) => (typeof piece === 'string' ? piece : bar(piece.top, piece.bottom)))
    .join('');
}

function stackingFault(word: Piece[], domain: Domain): string | undefined {
  const outline = shownAs(word, () => '#');
  const terms = word.flatMap((piece) =>
    typeof piece === 'string' ? [] : [piece.top, piece.bottom],
  );
  // Only Mathematics Knowledge has variables, and it sets at most two side by side.
  const wordOrUnit = domain === 'MK' ? /[a-z]{3}/i : /[a-z]/i;
  if (outline.includes('/')) return 'leaves a slash unstacked';
  if (terms.length === 0) return undefined;
  if (terms.some((term) => wordOrUnit.test(term))) return 'stacks a word or unit';
  if (!STANDS_CLEAR.test(outline)) return 'stacks only part of a term';
  const isFalseMixed = /\d#/.test(outline) && !terms.every((term) => WHOLE_NUMBER.test(term));
  return isFalseMixed ? 'stacks a false mixed number' : undefined;
}

/** Slashes that go wrong in text whose fractions the app stacks. */
export function stackingFaults(text: string, domain: Domain): string[] {
  return wordsWithFractions(text).flatMap((word) => {
    const fault = stackingFault(word, domain);
    return fault ? [`${fault}: ${shownAs(word, (top, bottom) => `[${top} over ${bottom}]`)}`] : [];
  });
}

/** The app stacks nothing in a passage, or in a stem with a marked word. */
export function plainTextFaults(text = ''): string[] {
  return (text.match(/\S*\/\S*/g) ?? []).map((word) => `leaves a slash unstacked: ${word}`);
}
