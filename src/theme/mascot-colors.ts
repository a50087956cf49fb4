/** The mascot keeps its colors in both themes. */
export const mascotColors = {
  coat: '#AD6232',
  coatShade: '#8A4823',
  tan: '#EDB273',
  cream: '#FCEBD2',
  dark: '#2A1A14',
  shine: '#FFFFFF',
  tongue: '#F07A7A',
  bandana: '#FFC53D',
  bandanaShade: '#E3A312',
};
