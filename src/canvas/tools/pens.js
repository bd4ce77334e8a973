import {HIGHLIGHTER_COLORS, PEN_COLORS, PEN_WIDTHS} from '../../utils/pen';
import {freehand} from './freehand';

export const pen = {
  ...freehand('pen'),
  label: 'Pen',
  hint: 'Draw and hold for shapes',
  ink: {
    colors: PEN_COLORS,
    sizes: PEN_WIDTHS,
    widthPerSize: 1,
    initial: {color: PEN_COLORS.red, size: 4},
  },
};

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
