const shared = {
  accent: '#FF8800',
  on_accent: '#1A1000',
  // Mid-grey, so that light and dark screenshots both show their edges.
  surround: '#6B7078',
};

export const PALETTES = {
  light: {
    ...shared,
    is_dark: false,
    background: '#FFFFFF',
    bar: '#FFFFFF',
    card: '#FFFFFF',
    input: '#F2F2F2',
    text: '#000000',
    muted: '#5F6672',
    divider: '#E5E7EB',
    note: '#FFF9D6',
    match: '#FFE2B8',
    danger: '#C62828',
  },
  dark: {
    ...shared,
    is_dark: true,
    background: '#1D2530',
    bar: '#212936',
    card: '#1F2937',
    input: '#171C24',
    text: '#E5E7EB',
    muted: '#9CA3AF',
    divider: '#374151',
    note: '#1F2937',
    match: '#6B4510',
    danger: '#FF8A80',
  },
};

/** Around a picture on black, in either mode. */
export const VIEWER_PALETTE = {
  ...PALETTES.dark,
  background: '#000000',
  bar: '#101216',
  input: '#262B33',
  divider: 'transparent',
  muted: '#D1D5DB',
};

export const FONTS = {regular: 'Inter-Regular', bold: 'Inter-Bold'};

export const TEXT_SIZES = {title: 18, row: 16, body: 15, small: 13, tiny: 12};

export const SIZES = {
  gutter: 12,
  target: 44,
  bar: 50,
  radius: 10,
  icon: 22,
  indent: 22,
  column: 560,
};

/** Text in bars grows only this much, or the bars would fill the screen. */
export const BAR_TEXT_SCALE = 1.5;

export const OPACITY = {pressed: 0.6, disabled: 0.35};
