// Right-to-left scripts, and the controls that change a line's direction.
const REORDERS =
  /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc\u200f\u202a-\u202e\u2066-\u2069\u{10800}-\u{10fff}\u{1e800}-\u{1efff}]/u;

// Inside an isolate, these would end it early or keep it from ending.
const ISOLATE_CONTROLS = /[\u2066-\u2069]/g;
// eslint-disable-next-line no-control-regex
const PARAGRAPH_BREAKS = /[\n\r\x1c-\x1e\x85\u2029]/g;

const LEFT_TO_RIGHT_MARK = '\u200e';
const OPEN_ISOLATE = '\u2068';
const CLOSE_ISOLATE = '\u2069';

/**
 * A user's text, made unable to reorder the words around it. The leading mark
 * keeps a line that starts with it running, and aligned, from the left.
 */
export function isolate(text) {
  if (!REORDERS.test(text)) {
    return text;
  }
  const inner = text
    .replace(ISOLATE_CONTROLS, '')
    .replace(PARAGRAPH_BREAKS, ' ');
  return LEFT_TO_RIGHT_MARK + OPEN_ISOLATE + inner + CLOSE_ISOLATE;
}

export const quoted = text => `“${isolate(text)}”`;
