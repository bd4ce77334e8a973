import {line, openCanvas} from './replay';

// In Crop, this image lies on the screen pixel for pixel, 32 px in.
function openCrop() {
  const canvas = openCanvas({width: 336, height: 336});
  canvas.press('chooseTool', 'crop');
  canvas.swipe(line([40, 40], [76, 140]));
  return canvas;
}

test('dims the image outside the box', () => {
  const {at} = openCrop().look();
  expect(at(200, 250)).toEqual([255, 255, 255]);
  expect(at(200, 80)[0]).toBeLessThan(130);
});
