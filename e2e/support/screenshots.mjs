// Draws pictures with words in them, and knows where each word is.
import {createCanvas, GlobalFonts} from '@napi-rs/canvas';

GlobalFonts.registerFromPath('assets/fonts/Inter-Regular.otf', 'Inter');

/**
 * A PNG in the shape that a file chooser takes. Each of `lines` is
 * [text, x, baseline, size], and `boxOf(word)` is the rect of its first use.
 */
export function drawScreenshot({width, height, lines, isDark = false}) {
  const canvas = createCanvas(width, height);
  const context = canvas.getContext('2d');
  context.fillStyle = isDark ? '#111111' : '#FFFFFF';
  context.fillRect(0, 0, width, height);
  context.fillStyle = isDark ? '#DDDDDD' : '#111111';
  for (const [text, x, baseline, size] of lines) {
    context.font = `${size}px Inter`;
    context.fillText(text, x, baseline);
  }
  return {
    name: 'screenshot.png',
    mimeType: 'image/png',
    buffer: canvas.toBuffer('image/png'),
    boxOf(word) {
      const [text, x, baseline, size] = lines.find(([each]) =>
        each.includes(word),
      );
      context.font = `${size}px Inter`;
      const widthOf = some => context.measureText(some).width;
      const before = widthOf(text.slice(0, text.indexOf(word)));
      return {
        x: x + before,
        y: baseline - 0.8 * size,
        w: widthOf(word),
        h: size,
      };
    },
  };
}
