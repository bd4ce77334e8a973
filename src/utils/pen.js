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

/** The pen's hues, as light as a highlighter's ink must be to leave text clear. */
export const HIGHLIGHTER_COLORS = {
  red: '#FF8A84',
  orange: '#FFB83D',
  yellow: '#FFFA00',
  green: '#5CFF7A',
  blue: '#66D4FF',
  purple: '#E29BFF',
};

/** The pen's widths, in screen px at the moment of drawing. */
export const PEN_WIDTHS = [2, 4, 8, 16];
