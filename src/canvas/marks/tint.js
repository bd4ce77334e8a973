'worklet';

// This runs in a Web Worker too, where the package's root cannot be imported.
import {BlendMode} from '@shopify/react-native-skia/lib/module/skia/types/Paint/BlendMode';
import {clipTo} from '../skia/drawing';

// How the highlighter's ink meets the image. It multiplies a copy of the image
// that is a little brighter, so that a light ground takes its colour, a dark one
// a dim tint, and text keeps its luminance. Each pixel depends on itself alone.
// So nothing has to find the ground, and the screen and the file agree at any
// scale, on a page with both grounds too.
//
// The numbers are in linear light. They are the strongest at which yellow leaves
// text of any colour 80% of its contrast, or else 7:1.

const LUMINANCE = [0.2126, 0.7152, 0.0722];
const GAIN = 1.15;
// What black becomes, in red, green and blue.
const LIFT = [0.0204, 0.012, 0.035];
// A pure red could get no brighter without some green.
const GREYING = 0.3;
// The ink is solid on a dark ground, and pale on a light one.
const OPACITY_ON_BLACK = 1.1;
const OPACITY_ON_WHITE = 0.55;

/** A channel's row. Yellow takes all blue away, so every row has blue's luminance. */
function rowOf(channel) {
  const [red, green, blue] = LUMINANCE;
  const shares = [GREYING * red, GREYING * green, blue];
  shares[channel] += (1 - GREYING) * (red + green);
  return [...shares.map(share => GAIN * share), 0, LIFT[channel]];
}

function makeBrightening({ColorFilter, ImageFilter}) {
  const paling = OPACITY_ON_WHITE - OPACITY_ON_BLACK;
  const opacity = [
    ...LUMINANCE.map(part => part * paling),
    0,
    OPACITY_ON_BLACK,
  ];
  const matrix = ColorFilter.MakeMatrix([
    ...[0, 1, 2].flatMap(rowOf),
    ...opacity,
  ]);
  const toLinear = ColorFilter.MakeSRGBToLinearGamma();
  const toSrgb = ColorFilter.MakeLinearToSRGBGamma();
  const linear = ColorFilter.MakeCompose(matrix, toLinear);
  const whole = ColorFilter.MakeCompose(toSrgb, linear);
  const brightening = ImageFilter.MakeColorFilter(whole, null);
  [matrix, toLinear, toSrgb, linear, whole].forEach(part => part.dispose());
  return brightening;
}

export function makeTint(Skia) {
  const multiply = Skia.Paint();
  // This multiplies opacities too, so the copy is left only where there is ink.
  multiply.setBlendMode(BlendMode.Modulate);
  return {brightening: makeBrightening(Skia), multiply};
}

export function releaseTint({brightening, multiply}) {
  brightening.dispose();
  multiply.dispose();
}

/** Tints the canvas, within `bounds`, once with all the ink that `draw` draws. */
export function applyTint(canvas, {brightening, multiply}, bounds, draw) {
  // A clip sizes the layers: on a phone, saveLayer frees a plain rect too early.
  canvas.save();
  clipTo(canvas, bounds);
  canvas.saveLayer(undefined, null, brightening);
  canvas.saveLayer(multiply);
  draw();
  canvas.restore();
  canvas.restore();
  canvas.restore();
}
