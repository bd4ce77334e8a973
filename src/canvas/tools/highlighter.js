import {HIGHLIGHTER_COLORS, PEN_WIDTHS} from '../../utils/pen';
import {freehand} from './freehand';

export const highlighter = {
  ...freehand('highlighter'),
  label: 'Highlighter',
  shortLabel: 'Highlight',
  hint: 'Draw and hold for a line',
  ink: {
    colors: HIGHLIGHTER_COLORS,
    sizes: PEN_WIDTHS,
    widthPerSize: 2,
    initial: {color: HIGHLIGHTER_COLORS.yellow, size: 8},
  },
};
