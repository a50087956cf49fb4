import type { Part } from '@/content/figures/AO/geometry';
import { signedAngle } from '@/content/figures/AO/outline';
import { dotLetter, spotOf, stockShape } from '@/content/figures/AO/parts';
import { withArticle } from '@/content/figures/AO/words';

import type { Pair } from './layout';

interface Handedness {
  /** The feature to hold still, and where: "its opening at the top". */
  held: string;
  feature: string;
  side: string;
  otherSide: string;
}

/** Long features need a direction: one that is only "at the top" could be lying across it. */
const LONG_FEATURES = ['long arm', 'pole', 'handle'];

/** The test that tells a lopsided shape from its mirror image. */
function handedness(shape: string): Handedness {
  const [anchor, telltale] = Object.entries(stockShape(shape).hours ?? {});
  if (!anchor || !telltale) throw new Error(`The ${shape} is not lopsided, so a flip cannot show`);
  const up = Math.abs(signedAngle(anchor[1] * 30)) < 90;
  const clockwise = signedAngle((telltale[1] - anchor[1]) * 30) > 0;
  const [direction, end] = up ? ['pointing up', 'at the top'] : ['pointing down', 'at the bottom'];
  return {
    held: `its ${anchor[0]} ${LONG_FEATURES.includes(anchor[0]) ? direction : end}`,
    feature: telltale[0],
    side: up === clockwise ? 'right' : 'left',
    otherSide: up === clockwise ? 'left' : 'right',
  };
}

function fault(given: Part, shown: Part, letter: string): string | undefined {
  if (shown.shape !== given.shape) {
    return `This picture has ${withArticle(shown.shape)} in place of the ${given.shape}.`;
  }
  if (shown.flip) {
    const { held, feature, side, otherSide } = handedness(given.shape);
    return `This ${given.shape} is a mirror image: with ${held}, it has its ${feature} on the ${otherSide} instead of the ${side}.`;
  }
  if (shown.spot === given.spot) return undefined;
  return `The line meets the ${given.shape} at ${spotOf(shown).name}, but dot ${letter} is at ${spotOf(given).name}.`;
}

/** What is wrong in one picture. It is empty for the key. */
export function connectionNote(given: Pair, shown: Pair): string {
  const first = fault(given[0], shown[0], dotLetter(0));
  const second = fault(given[1], shown[1], dotLetter(1));
  if (first && second) return `Both ends are wrong. ${first} ${second}`;
  if (first) return `${first} Only the ${given[1].shape} is correct.`;
  return second ? `${second} Only the ${given[0].shape} is correct.` : '';
}

export function connectionExplanation(given: Pair, changed: Pair): string {
  const [start, end] = given.map((part) => `the ${part.shape} at ${spotOf(part).name}`);
  const joint = `The line must meet ${start} and ${end}.`;
  const tests = changed
    .filter(({ flip }) => flip)
    .map(({ shape }) => {
      const { held, feature, side } = handedness(shape);
      return `With ${held}, the ${shape} must have its ${feature} on the ${side}.`;
    });
  if (tests.length === 2) {
    return `Every picture joins the correct spots, so look for flips. ${tests.join(' ')} Only one picture passes both tests.`;
  }
  if (tests.length === 1) return `A shape may turn but never flip. ${tests[0]} ${joint}`;
  const lookalike = changed.find(({ shape }, index) => shape !== given[index]?.shape);
  return lookalike
    ? `Check the shapes first, then the dots. You were given no ${lookalike.shape}, which rules out two pictures. ${joint}`
    : `A dot stays on its spot however the shape turns. ${joint} Only one picture gets both ends right.`;
}
