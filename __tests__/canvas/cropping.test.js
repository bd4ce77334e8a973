import {line, openCanvas} from './replay';

// In Crop, this image lies on the screen pixel for pixel, 32 px in.
function openCrop() {
  const canvas = openCanvas({width: 336, height: 336});
  canvas.press('chooseTool', 'crop');
  canvas.swipe(line([40, 40], [76, 140]));
  return canvas;
}
const BY_HAND = {x: 36, y: 100, w: 300, h: 236};

test('dims the image outside the box', () => {
  const {at} = openCrop().look();
  expect(at(200, 250)).toEqual([255, 255, 255]);
  expect(at(200, 80)[0]).toBeLessThan(130);
});

test('trying ratios never shrinks the box', () => {
  const canvas = openCrop();
  for (const ratio of ['1:1', '16:9', '4:3', '1:1', '16:9']) {
    canvas.press('chooseRatio', ratio);
  }
  expect(canvas.markup.box).toEqual({x: 36, y: 133, w: 300, h: 169});
});

test('another tool applies the box as one step, and the crop is refitted', () => {
  const canvas = openCrop();
  canvas.swipe(line([200, 250], [190, 250]));
  canvas.press('chooseTool', 'eraser');
  expect(canvas.markup.crop).toEqual({...BY_HAND, x: 26});
  expect(canvas.markup.edit.undoStack).toHaveLength(1);
  expect(canvas.scene.view.scale).toBeCloseTo(400 / 300);
});

test('reopening shows the whole source with the box, and an unchanged box is no step', () => {
  const canvas = openCrop();
  canvas.press('leaveCrop');
  canvas.press('chooseTool', 'crop');
  expect(canvas.scene).toMatchObject({
    box: BY_HAND,
    view: {scale: 1, x: 32, y: 32},
  });
  canvas.swipe(line([150, 200], [100, 200]), line([250, 200], [300, 200]));
  expect(canvas.scene.view.scale).toBe(2);
  canvas.press('leaveCrop');
  expect(canvas.markup.edit.undoStack).toHaveLength(1);
});

test('undo takes back a box that is not yet applied, and redo restores it', () => {
  const canvas = openCrop();
  canvas.press('undo');
  expect(canvas.scene.box).toEqual(canvas.markup.bounds);
  canvas.press('redo');
  expect(canvas.scene.box).toEqual(BY_HAND);
});

test('zooming in allows a thinner box', () => {
  const heightAt = zoom => {
    const canvas = openCrop();
    canvas.zoomBy({x: 218, y: 132}, zoom);
    canvas.swipe(line([218, 132], [218, 4000]));
    return canvas.markup.box.h;
  };
  expect([heightAt(1), heightAt(8)]).toEqual([24, 3]);
});
