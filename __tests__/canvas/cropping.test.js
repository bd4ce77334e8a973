import {centreOf, contains, overlaps} from '../../src/canvas/geometry/rect';
import {toImage} from '../../src/canvas/geometry/viewport';
import {
  AREA,
  FOOT,
  HEAD,
  LONG_PAGE,
  MIDDLE,
  openEditor,
  PHOTO,
} from './crop_replay';
import {clock, line, openCanvas} from './replay';

const near = (value, within) => ({
  asymmetricMatch: actual => Math.abs(actual - value) <= within,
  toString: () => `${value} ± ${within}`,
});

const middleInView = ({scene}) => toImage(scene.view, centreOf(scene.screen));

function cropLongPageAt(y) {
  const editor = openEditor(LONG_PAGE);
  editor.scrollTo(y);
  editor.openCrop();
  return editor;
}

/** The photo with a box of about 2000 × 1500 in its bottom right. */
function cropPhoto() {
  const editor = openEditor(PHOTO);
  editor.openCrop();
  editor.drag(editor.onScreen(0, 0), editor.onScreen(2000, 1500));
  return editor;
}
const BY_HAND = {x: 2000, y: 1500, w: 2000, h: 1500};

test('dims the image outside the box', () => {
  const canvas = openCanvas({width: 336, height: 336});
  canvas.press('chooseTool', 'crop');
  canvas.down([32, 32]);
  canvas.move([68, 132]);
  const {at} = canvas.look();
  expect(at(200, 250)).toEqual([255, 255, 255]);
  expect(at(200, 80)[0]).toBeLessThan(130);
});

describe('opening Crop', () => {
  test('keeps the part in view, is no crop, and leaves by the same view', () => {
    const editor = openEditor(LONG_PAGE);
    editor.scrollTo(7000);
    editor.zoomBy({x: 100, y: 300}, 2);
    const {view} = editor.scene;
    const {x, y} = middleInView(editor);

    editor.openCrop();
    expect(middleInView(editor)).toEqual({x: near(x, 1), y: near(y, 1)});
    expect(editor.scene.view.scale / view.scale).toBeCloseTo(326 / 390);
    editor.drag(MIDDLE, [195, 100]);
    editor.press('finishTool');
    expect(editor.markup.can_undo).toBe(false);
    expect(editor.scene.view).toEqual({
      scale: near(view.scale, 1e-9),
      x: near(view.x, 1e-6),
      y: near(view.y, 1e-6),
    });
  });

  test('again shows the box and its ratio, and an unchanged box is no step', () => {
    const editor = cropPhoto();
    editor.chooseRatio('1:1');
    editor.press('finishTool');
    editor.zoomBy({x: 0, y: 300}, 4);
    editor.openCrop();
    expect(editor.markup.cropping.ratio).toBe('1:1');
    expect(editor.boxOnScreen()).toMatchObject({
      x: near(32, 0.01),
      w: near(326, 0.01),
    });
    editor.press('finishTool');
    expect(editor.markup.edit.undoStack).toHaveLength(1);
  });
});

describe('an edge that is off screen', () => {
  test('is pulled in from the screen’s edge, and the place is kept', () => {
    const editor = cropLongPageAt(7000);
    const {scale} = editor.scene.view;
    editor.drag([195, HEAD], editor.onScreen(540, 7000));
    expect(editor.box()).toEqual({x: 0, y: 7000, w: 1080, h: 8000});
    expect(editor.scene.view.scale).toBeCloseTo(scale);
    expect(editor.boxOnScreen().y).toBeCloseTo(HEAD);
  });

  test('stays there when its handle is only touched', () => {
    const editor = cropLongPageAt(7000);
    const {view} = editor.scene;
    editor.down([195, FOOT]);
    editor.move([197, FOOT + 5]);
    editor.wait(1000);
    editor.up([197, FOOT + 5]);
    expect(editor.markup.has_changes).toBe(false);
    expect(editor.scene.view).toEqual(view);
  });

  test('shrinks a locked ratio around the part in view', () => {
    const editor = openEditor(PHOTO);
    editor.openCrop();
    editor.chooseRatio('4:3');
    editor.zoomBy({x: 32, y: 218}, 8);
    const middle = middleInView(editor);
    editor.drag([358, MIDDLE[1]], [300, MIDDLE[1]]);
    expect(editor.box()).toMatchObject({x: 0, w: 411, h: 308});
    expect(contains(editor.box(), middle)).toBe(true);
  });

  test('cannot take a locked ratio off the screen by its corner', () => {
    const editor = openEditor(LONG_PAGE);
    editor.openCrop();
    editor.chooseRatio('1:1');
    editor.zoomBy({x: 32, y: 358}, 8);
    editor.down([358, FOOT]);
    editor.move([100, 600]);
    expect(overlaps(editor.boxOnScreen(), AREA)).toBe(true);
  });

  test('stays there when its corner is dragged along it', () => {
    const editor = cropLongPageAt(7000);
    editor.drag([32, HEAD], [132, HEAD + 4]);
    expect(editor.box()).toMatchObject({x: 331, y: 0, h: 15000});
  });
});

describe('a handle held near the edge', () => {
  test('scrolls, as far as the image goes', () => {
    const editor = cropLongPageAt(12000);
    editor.down([195, FOOT]);
    editor.move([195, FOOT - 200]);
    editor.wait(300);
    const {h} = editor.scene.limits.subject;
    editor.move([195, FOOT + 60]);
    editor.wait(300);
    expect(editor.scene.limits.subject.h).toBeGreaterThan(h + 1200);
    editor.wait(2000);
    expect(editor.scene.limits.subject.h).toBe(15000);
  });

  test('does not leap after a frame that came late', () => {
    const editor = cropLongPageAt(7000);
    const {y} = editor.scene.view;
    editor.down([195, FOOT]);
    editor.move([195, FOOT + 60]);
    clock.now += 2000;
    editor.frame();
    expect(y - editor.scene.view.y).toBeCloseTo(45);
  });

  test('scrolls back too, but not past the opposite edge', () => {
    const editor = cropLongPageAt(7000);
    editor.drag([195, HEAD], editor.onScreen(540, 7000));
    editor.down([195, FOOT]);
    editor.move([195, FOOT + 60]);
    editor.wait(1000);
    editor.move([195, HEAD - 60]);
    editor.wait(3000);
    expect(editor.boxOnScreen().y).toEqual(near(HEAD, 15));
    expect(editor.scene.limits.subject).toMatchObject({y: 7000, h: 47});
  });
});

describe('the box', () => {
  test('glides to fill the screen once released', () => {
    const editor = cropPhoto();
    expect(editor.box()).toEqual(BY_HAND);
    expect(editor.boxOnScreen().w).toBeCloseTo(AREA.w);
    expect(centreOf(editor.boxOnScreen()).y).toBeCloseTo(MIDDLE[1]);
  });

  test.each([65, 180, 600])('of %d px is moved by its middle', h => {
    const editor = cropLongPageAt(7000);
    editor.keepRows(7000, 7000 + h);
    editor.drag([205, MIDDLE[1] + 12], [205, MIDDLE[1] + 112]);
    expect(editor.box()).toEqual({x: 0, y: 7331, w: 1080, h});
  });

  test('can be thinner when zoomed in', () => {
    const heightAt = zoom => {
      const editor = cropLongPageAt(7000);
      editor.zoomBy({x: 195, y: 300}, zoom);
      editor.drag([195, HEAD], [195, 300]);
      editor.drag([195, FOOT], [195, HEAD]);
      return editor.box().h;
    };
    expect([heightAt(1), heightAt(8)]).toEqual([near(47, 1), near(6, 1)]);
  });

  test('is put back when a pinch begins on it, or the system takes the touch', () => {
    const editor = cropPhoto();
    editor.down(MIDDLE);
    editor.move([230, 400]);
    editor.down(null, [100, 100]);
    editor.up([230, 400], [100, 100]);
    editor.down(MIDDLE);
    editor.move([230, 400]);
    editor.cancel([230, 400]);
    expect([editor.box(), editor.scene.limits.subject]).toEqual([
      BY_HAND,
      BY_HAND,
    ]);
  });
});

test('a drag that a turn of the screen ends is kept, on the screen and in the store', () => {
  const editor = cropPhoto();
  editor.down(MIDDLE);
  editor.move([130, MIDDLE[1]]);
  editor.resize({width: 680, height: 390});
  expect(editor.box()).toEqual({...BY_HAND, x: 1601});
  expect(editor.scene.limits.subject).toEqual(editor.box());
});

describe('a ratio', () => {
  test('that the image already has is no step, and is still there on reopening', () => {
    const editor = openEditor(PHOTO);
    editor.openCrop();
    editor.chooseRatio('4:3');
    editor.press('finishTool');
    editor.openCrop();
    expect(editor.markup).toMatchObject({
      can_undo: false,
      cropping: {ratio: '4:3'},
    });
  });

  test('is centred on the part in view', () => {
    const editor = cropLongPageAt(3000);
    editor.zoomBy({x: 195, y: 200}, 3);
    const {y} = middleInView(editor);
    editor.chooseRatio('1:1');
    expect(editor.box()).toEqual({x: 0, y: near(y - 540, 1), w: 1080, h: 1080});
    expect(editor.boxOnScreen().w).toBeCloseTo(AREA.w);
  });

  test('is centred where a fling comes to rest', () => {
    const editor = cropLongPageAt(3000);
    editor.swipe(line([195, 500], [195, 200]));
    editor.wait(1000);
    const {y} = middleInView(editor);
    editor.chooseRatio('1:1');
    expect(centreOf(editor.box()).y).toEqual(near(y, 1));
  });

  test('is as large as before after another was applied', () => {
    const editor = openEditor(PHOTO);
    for (const ratio of ['16:9', '1:1', '16:9']) {
      editor.openCrop();
      editor.chooseRatio(ratio);
      editor.press('finishTool');
    }
    expect(editor.markup.crop).toMatchObject({w: 4000, h: 2250});
  });

  test('that was only tried is taken back by Free, and one that was moved is kept', () => {
    const editor = cropPhoto();
    ['1:1', '16:9', 'free'].forEach(editor.chooseRatio);
    expect(editor.box()).toEqual(BY_HAND);
    editor.chooseRatio('1:1');
    editor.drag(MIDDLE, [150, MIDDLE[1]]);
    editor.chooseRatio('free');
    expect(editor.box()).toMatchObject({w: 1500, h: 1500});
    ['4:3', 'free'].forEach(editor.chooseRatio);
    expect(editor.box()).toMatchObject({w: 2000, h: 1500});
  });

  test('chosen while a finger drags is what both the screen and the store keep', () => {
    const editor = cropPhoto();
    editor.down([32, MIDDLE[1]]);
    editor.move([200, MIDDLE[1]]);
    editor.chooseRatio('1:1');
    editor.move([250, MIDDLE[1]]);
    editor.up([250, MIDDLE[1]]);
    expect(editor.box()).toMatchObject({w: 1500, h: 1500});
    expect(editor.scene.limits.subject).toEqual(editor.box());
  });
});

describe('as a step', () => {
  test('another tool applies the box, once, and the crop is refitted', () => {
    const editor = cropPhoto();
    editor.drag(MIDDLE, [190, MIDDLE[1]]);
    editor.press('chooseTool', 'eraser');
    expect(editor.markup.crop).toEqual({...BY_HAND, x: 1969});
    expect(editor.markup.edit.undoStack).toHaveLength(1);
    expect(editor.scene.view.scale).toBeCloseTo(390 / 2000);
  });

  test('undo takes back a box not yet applied, and redo restores it with its ratio', () => {
    const editor = cropPhoto();
    editor.chooseRatio('4:3');
    const {cropping, bounds} = editor.markup;
    editor.press('undo');
    expect([editor.scene.limits.subject, cropping.ratio]).toEqual([
      bounds,
      'free',
    ]);
    editor.press('redo');
    expect([editor.scene.limits.subject, cropping.ratio]).toEqual([
      BY_HAND,
      '4:3',
    ]);
  });

  test('a box not yet applied is a change, and stands in the way of redo', () => {
    const editor = cropPhoto();
    expect(editor.markup.has_changes).toBe(true);
    editor.press('undo');
    expect(editor.markup).toMatchObject({has_changes: false, can_redo: true});
    editor.chooseRatio('1:1');
    editor.press('redo');
    expect([editor.markup.can_redo, editor.box().w]).toEqual([false, 3000]);
  });

  test('finishing goes back to the last pen, and leaves any other tool in hand', () => {
    const editor = openEditor(PHOTO);
    const after = tool => {
      editor.press('chooseTool', tool);
      editor.press('finishTool');
      return editor.markup.tool;
    };
    expect(['highlighter', 'eraser', 'crop'].map(after)).toEqual([
      'highlighter',
      'eraser',
      'highlighter',
    ]);
  });

  test('Reset widens a crop to the whole source, and keeps the place', () => {
    const editor = cropLongPageAt(7000);
    editor.chooseRatio('1:1');
    editor.press('finishTool');
    editor.openCrop();
    editor.press(editor.markup.cropping.reset);
    editor.wait(500);
    expect(editor.markup.cropping.ratio).toBe('free');
    editor.press('finishTool');
    expect(editor.markup.crop).toBeNull();
    expect(middleInView(editor).y).toEqual(near(7000, 200));
  });

  test('undoing a crop of a long page stays at that passage', () => {
    const editor = cropLongPageAt(7000);
    editor.keepRows(7000, 7400);
    editor.press('finishTool');
    editor.press('undo');
    expect(middleInView(editor).y).toEqual(near(7200, 5));
  });
});
