'worklet';

import {Skia} from '@shopify/react-native-skia';

const SHADOW_PX = 2;

/** Strokes a shape on a dark rim, which shows on any image. */
export function outline(paint, color, width, drawShape) {
  paint.setColor(Skia.Color('#00000080'));
  paint.setStrokeWidth(width + SHADOW_PX);
  drawShape();
  paint.setColor(Skia.Color(color));
  paint.setStrokeWidth(width);
  drawShape();
}
