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

/** In screen px at the moment of drawing. */
export const PEN_WIDTHS = [2, 4, 8, 16];
