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
// The numbers are in linear light. They are about the only ones at which yellow
// stands out from black by 1.8:1, and leaves text of any colour two thirds of its
// contrast, or else 7:1.

const LUMINANCE = [0.2126, 0.7152, 0.0722];
const GAIN = 1.39;
// Whatever is darker than this counts as black, which becomes this red, green
// and blue. A lift alone would take too much from grey text on white.
const BLACK_BELOW = 0.021;
const LIFT = [0.05, 0.0455, 0.06];
// A pure red could get no brighter without some green.
const GREYING = 0.48;
// The ink is solid on all but a light ground, where it is pale.
const OPACITY_ON_BLACK = 2.3;
const OPACITY_ON_WHITE = 0.55;

/** A channel's row. Yellow takes all blue away, so every row has blue's luminance. */
function rowOf(channel) {
  const [red, green, blue] = LUMINANCE;
  const shares = [GREYING * red, GREYING * green, blue];
  shares[channel] += (1 - GREYING) * (red + green);
  return [...shares.map(share => GAIN * share), 0, -BLACK_BELOW];
}

function makeBrightening({ColorFilter, ImageFilter}) {
  const paling = OPACITY_ON_WHITE - OPACITY_ON_BLACK;
  const opacity = [
    ...LUMINANCE.map(part => part * paling),
    0,
    OPACITY_ON_BLACK,
  ];
  const lifting = [...LIFT, 0].flatMap((lift, channel) => [
    ...[0, 1, 2, 3].map(column => Number(column === channel)),
    lift,
  ]);
  // Each matrix clamps what it gives.
  const whole = [
    ColorFilter.MakeSRGBToLinearGamma(),
    ColorFilter.MakeMatrix([...[0, 1, 2].flatMap(rowOf), ...opacity]),
    ColorFilter.MakeMatrix(lifting),
    ColorFilter.MakeLinearToSRGBGamma(),
  ].reduce((first, then) => {
    const both = ColorFilter.MakeCompose(then, first);
    [first, then].forEach(part => part.dispose());
    return both;
  });
  const brightening = ImageFilter.MakeColorFilter(whole, null);
  whole.dispose();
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
