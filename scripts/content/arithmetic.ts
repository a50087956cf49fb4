import { evaluate } from 'mathjs';

const SUPERSCRIPTS = '⁰¹²³⁴⁵⁶⁷⁸⁹';
const OPERATOR = /^[+−×÷=≈]$/;
const NUMERIC = /^[−$√∛([|]*[\dπ][\d.,/π√∛$()[\]|−%°!⁻⁰¹²³⁴-⁹]*$/;
/** A term with a variable in it, such as 3x, (y, or x²y. Plain words have no digit or sign. */
const ALGEBRAIC = /^(?=.*[a-z])(?:\(*[b-z]\)*|(?=.*[\d/π√−⁰¹²³⁴-⁹])(?!.*[a-z]{4})\S+)$/i;
const NOT_AN_EXPRESSION = /[a-z]{3}|^[a-z]+$|\w [a-z]|[a-z] \w|[=<>≤≥:]/i;
const QUANTITY = /−?\$?(?:\d+ (?=\d+\/\d))?[√π\d](?:[\d√π/⁻⁰¹²³⁴-⁹]|[.,](?=\d))*%?/g;

/** The value of arithmetic as the bank writes it, or NaN if it is not arithmetic. */
export function valueOf(written: string): number {
  const expression = written
    .replace(/[$°]|,(?=\d{3})/g, '')
    .replace(/\[/g, '(')
    .replace(/]/g, ')')
    .replace(/(\d+) (\d+\/\d+)/g, '($1 + $2)')
    .replace(/[\d.]+[⁻⁰¹²³⁴-⁹]*\/[\d.]+[⁻⁰¹²³⁴-⁹]*/g, '($&)')
    .replace(/[⁻⁰¹²³⁴-⁹]+/g, (raised) => {
      const digits = [...raised].map((mark) => (mark === '⁻' ? '-' : SUPERSCRIPTS.indexOf(mark)));
      return `^(${digits.join('')})`;
    })
    .replace(/([\d.]+|\(\d+ \+ \([\d/]+\)\))%/g, '($1 / 100)')
    .replace(/([√∛])([\d.]+)/g, '$1($2)')
    .replace(/\|([^|]+)\|/g, ' abs($1)')
    .replace(/√/g, ' sqrt')
    .replace(/∛/g, ' cbrt')
    .replace(/([\d.]*)π/g, '($1 pi)')
    .replace(/−/g, '-')
    .replace(/×/g, '*')
    .replace(/÷/g, '/');
  try {
    return Number(evaluate(expression));
  } catch {
    return NaN;
  }
}

export function nearlyEqual(a: number, b: number, tolerance = 1e-9): boolean {
  return Math.abs(a - b) <= tolerance * Math.max(Math.abs(a), Math.abs(b), 1e-3);
}

/** Every number in a text, in order. */
export function quantitiesIn(text: string): number[] {
  return (text.match(QUANTITY) ?? []).map(valueOf);
}

/** The choices' values, when each is one number and all share a unit. */
export function choiceValues(choices: string[]): number[] | undefined {
  const whole = choices.map((choice) => (/[a-z:,=<>≤≥]/i.test(choice) ? NaN : valueOf(choice)));
  if (whole.every(Number.isFinite)) return whole;
  const units = choices.map((choice) =>
    choice
      .replace(QUANTITY, '#')
      .replace('foot', 'feet')
      .replace(/e?s?\b/g, ''),
  );
  const values = choices.flatMap(quantitiesIn);
  return new Set(units).size === 1 && values.length === choices.length ? values : undefined;
}

/**
 * The value of a number, a ratio or an expression, or NaN for anything else. Each variable stands
 * for its own irrational number, so two expressions come out equal only if they always are.
 */
export function comparableValue(choice: string): number {
  const written = choice.replace(/^(\d+)(?::| to )(\d+)$/, '$1/$2');
  if (NOT_AN_EXPRESSION.test(written)) return NaN;
  return valueOf(written.replace(/[a-z]/gi, (letter) => `(${2 + Math.sin(letter.charCodeAt(0))})`));
}

/** Stretches of a text that hold only numbers, variables and operators, as lists of words. */
function mathRuns(text: string): string[][] {
  const words = text.replace(/([.,;:?])(?=\s|$)/g, ' $1').split(/\s+/);
  const isMath = (word: string): boolean =>
    [OPERATOR, NUMERIC, ALGEBRAIC].some((kind) => kind.test(word));
  const marked = words.map((word) => (isMath(word) ? word : '\n')).join(' ');
  return marked.split('\n').map((run) => run.trim().split(' '));
}

export interface Equation {
  text: string;
  holds: boolean;
}

/** Each pair of all-number sides that a text joins with = or ≈. */
export function equationsIn(text: string): Equation[] {
  const isNumeric = (side: string): boolean => /^(?![+−×÷] )[^a-z]+(?<![+−×÷])$/i.test(side);
  return mathRuns(text).flatMap((run) => {
    const parts = run.join(' ').split(/ ?([=≈]) ?/);
    return parts.flatMap((sign, index) => {
      const [left = '', right = ''] = [parts[index - 1], parts[index + 1]];
      if (index % 2 === 0 || !isNumeric(left) || !isNumeric(right)) return [];
      const holds = nearlyEqual(valueOf(left), valueOf(right), sign === '≈' ? 0.03 : undefined);
      return [{ text: `${left} ${sign} ${right}`, holds }];
    });
  });
}

/** A unit between a number and its operator ("3 feet × 12 = 36") hides a sum from the check. */
export function hidesEquation(text: string): boolean {
  return /\d [a-zΩ]+(?<! (?:and|or|so|is|to|by|of|as|for|from|in|into|gives|with|then)) [+−×÷] \$?\d[^a-z]*[=≈]/i.test(
    text,
  );
}
