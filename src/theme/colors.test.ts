import { themes } from './colors';

/** WCAG 2 contrast ratio. */
function contrast(...colors) {
  const [darker, lighter] = colors
    .map((color) => {
      const [red, green, blue] = color.match(/\w\w/g).map((pair) => {
        const level = parseInt(pair, 16) / 255;
        return level <= 0.04045 ? level / 12.92 : ((level + 0.055) / 1.055) ** 2.4;
      });
      return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
    })
    .sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

const tooFaint = (inks, grounds) =>
  inks.flatMap((ink) =>
    grounds.filter((ground) => contrast(ink, ground) < 4.5).map((ground) => `${ink} on ${ground}`),
  );

describe.each(Object.entries(themes))(
  'the %s theme',
  (_, { page, card, sunken, text, muted, tones, banner, figure }) => {
    test.each(Object.entries(tones))('text has 4.5:1 contrast in the %s tone', (_, tone) => {
      expect(tooFaint([text, muted, tone.text], [page, card, sunken, tone.tint])).toEqual([]);
      expect(tooFaint([tone.on], [tone.fill])).toEqual([]);
    });

    test('text has 4.5:1 contrast at both ends of the banner', () => {
      expect(tooFaint([banner.text, banner.soft], banner.gradient)).toEqual([]);
    });

    test('figures have 4.5:1 contrast on every wash, also when selected and graded', () => {
      const { ink, soft, cool, warm, ...washes } = figure;
      const states = [tones.selected, tones.primary, tones.wrong].map(({ tint }) => tint);
      expect(tooFaint([ink, soft, cool, warm], [...Object.values(washes), ...states])).toEqual([]);
    });
  },
);
