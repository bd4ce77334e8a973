'worklet';

import {Skia} from '@shopify/react-native-skia';
import {PALETTES} from '../../utils/theme';
import {inflate, toSkiaRect} from '../geometry/rect';
import {clipOut} from '../skia/drawing';
import {outline} from '../tools/outline';
import {controlsOf, handlePoint, shownBox} from './handles';

const DIM_COLOR = '#00000088';
const HANDLE_COLOR = PALETTES.light.accent;
const HANDLE_LENGTH_PX = 18;
const HANDLE_WIDTH_PX = 4;
const SIGN_COLOR = '#000000B8';
const SIGN_LENGTH_PX = 44;
const SIGN_WIDTH_PX = 22;
const ARROW_PX = 6;

/** A bracket at a corner, or a bar on a side. */
function drawHandle(canvas, paint, box, handle) {
  const {x, y} = handlePoint(box, handle);
  const {across, down} = handle;
  const w = Math.min(HANDLE_LENGTH_PX, box.w / 4) / 2;
  const h = Math.min(HANDLE_LENGTH_PX, box.h / 4) / 2;
  if (down !== 0) {
    canvas.drawLine(x - w * (1 + across), y, x + w * (1 - across), y, paint);
  }
  if (across !== 0) {
    canvas.drawLine(x, y - h * (1 + down), x, y + h * (1 - down), paint);
  }
}

/** An arrowhead on a dark tab, which points to where the box goes on. */
function drawSign(canvas, paint, box, side) {
  const {x, y} = handlePoint(box, side);
  const half = (SIGN_LENGTH_PX - SIGN_WIDTH_PX) / 2;
  canvas.save();
  canvas.translate(x, y);
  canvas.rotate((Math.atan2(side.down, side.across) * 180) / Math.PI, 0, 0);
  outline(paint, SIGN_COLOR, SIGN_WIDTH_PX, () =>
    canvas.drawLine(0, -half, 0, half, paint),
  );
  outline(paint, 'white', 2, () =>
    [-ARROW_PX, ARROW_PX].forEach(end =>
      canvas.drawLine(-ARROW_PX / 2, end, ARROW_PX / 2, 0, paint),
    ),
  );
  canvas.restore();
}

/** Draws the crop box, given in screen px, and dims what lies outside it. */
export function drawBox(canvas, paint, box, area) {
  const {handles, signs} = controlsOf(box, area);
  const shown = shownBox(box, area);
  const rim = inflate(shown, HANDLE_WIDTH_PX / 2);
  canvas.save();
  clipOut(canvas, box);
  canvas.drawColor(Skia.Color(DIM_COLOR));
  canvas.restore();
  outline(paint, 'white', 1, () => canvas.drawRect(toSkiaRect(box), paint));
  signs.forEach(side => drawSign(canvas, paint, shown, side));
  outline(paint, HANDLE_COLOR, HANDLE_WIDTH_PX, () =>
    handles.forEach(handle => drawHandle(canvas, paint, rim, handle)),
  );
}
