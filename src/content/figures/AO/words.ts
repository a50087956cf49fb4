const NUMBERS = ['no', 'one', 'two', 'three', 'four', 'five', 'six'];

export const spelled = (count: number): string => NUMBERS[count] ?? String(count);

export const capitalized = (text: string): string => text.charAt(0).toUpperCase() + text.slice(1);

/** Letters go by their sound: an L shape, a U shape. */
export const withArticle = (noun: string): string =>
  `${/^[aeiouFL]/.test(noun) ? 'an' : 'a'} ${noun}`;
