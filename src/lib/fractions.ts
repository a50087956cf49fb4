const POWER = '[⁰¹²³⁴⁵⁶⁷⁸⁹⁻ⁿ₁₂₃]*';
const NUMBER = `\\d(?:[,.]?\\d)*${POWER}`;
const LETTERS = `(?:[a-zA-Zπ]${POWER}){1,3}`;
const TERM = `\\([^()]+\\)${POWER}|\\d*√?(?:${NUMBER}(?:${LETTERS})?|${LETTERS})`;

/** Terms stand alone, which leaves a code such as the tire size P215/65R15 as it is. */
const FRACTION = new RegExp(`(?<![\\w/])(${TERM})/(${TERM})(?![\\w/])`);

export type Piece = string | { top: string; bottom: string };

/** The bar does the grouping that the brackets did. */
const unbracketed = (term: string): string => term.replace(/^\((.*)\)$/, '$1');

export function hasFraction(text: string): boolean {
  return text.includes('/') && FRACTION.test(text);
}

/** Splits text where a line may break. Each word is plain text and fractions that stay together. */
export function wordsWithFractions(text: string): Piece[][] {
  const words: Piece[][] = [[]];
  const parts = text.split(FRACTION);
  for (let index = 0; index < parts.length; index += 3) {
    const [plain = '', top, bottom] = parts.slice(index);
    // A mixed number, such as 2 3/4, is one word.
    (top ? plain.replace(/(\d) $/, '$1') : plain).split(' ').forEach((part, place) => {
      if (place > 0) words.push([]);
      if (part) words.at(-1)?.push(part);
    });
    if (top && bottom) words.at(-1)?.push({ top: unbracketed(top), bottom: unbracketed(bottom) });
  }
  return words;
}
