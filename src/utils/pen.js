export const PEN_COLORS = {
  red: '#FF3B30',
  orange: '#FF8800',
  yellow: '#FFD60A',
  green: '#34C759',
  blue: '#0A84FF',
  purple: '#AF52DE',
  black: '#000000',
  white: '#FFFFFF',
};

/** The pen's widths, in screen px at the moment of drawing. */
export const PEN_WIDTHS = [2, 4, 8, 16];

/**
 * The tools that lay ink, from the lowest ink up. `breadth` multiplies the
 * pen's widths. All of one tool's ink is laid down at once, at its `opacity`,
 * so that no overlap is darker.
 */
export const PENS = {
  highlighter: {opacity: 0.4, breadth: 2},
  pen: {opacity: 1, breadth: 1},
};
