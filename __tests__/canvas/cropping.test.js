import {
  centreOf,
  contains,
  inflate,
  union,
} from '../../src/canvas/geometry/rect';
import {rectToImage, toImage} from '../../src/canvas/geometry/viewport';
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

function wholeLongPageAt(y) {
  const editor = cropLongPageAt(y);
  editor.press(editor.markup.cropping.reset);
  editor.wait(300);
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

const nearRect = (rect, within) =>
  Object.fromEntries(
    Object.entries(rect).map(([key, value]) => [key, near(value, within)]),
  );

/** Applies the box, which must be what the handles frame, clear of the sides. */
function applyFramed(editor) {
  const {view} = editor.scene;
  const framed = inflate(editor.handlePixels().reduce(union), -3);
  expect(contains(inflate(AREA, 2), framed)).toBe(true);
  editor.press('applyCrop');
  expect(editor.markup.frame).toEqual(
    nearRect(rectToImage(view, framed), 3 / view.scale),
  );
  return editor.markup.frame;
}

test('dims the image outside the box', () => {
  const canvas = openCanvas({width: 336, height: 336});
  canvas.press('chooseTool', 'crop');
  canvas.down([32, 32]);
  canvas.move([68, 132]);
  const {at} = canvas.look();
  expect(at(200, 250)).toEqual([255, 255, 255]);
  expect(at(200, 80)[0]).toBeLessThan(130);
});

describe('what the handles frame is kept', () => {
  test('after a pinch to 5×, Crop and Apply', () => {
    const editor = openEditor(PHOTO);
    editor.pinch(MIDDLE, 5);
    editor.openCrop();
    expect(applyFramed(editor)).toMatchObject({x: 1600, w: 800});
    expect(editor.markup.viewpoint.zoom).toBe(1);
  });

  test('after a square is moved right and then left', () => {
    const editor = openEditor({width: 8000, height: 6000});
    editor.openCrop();
    editor.chooseRatio('1:1');
    editor.dragBy(MIDDLE, [50, 0]);
    editor.dragBy(MIDDLE, [-100, 0]);
    expect(applyFramed(editor)).toEqual({x: 80, y: 0, w: 6000, h: 6000});
  });

  test('after a small box is moved far, twice', () => {
    const editor = openEditor(PHOTO);
    editor.openCrop();
    editor.drag(editor.handle(1, 1), editor.onScreen(1304, 1000));
    editor.dragBy(MIDDLE, [150, 0]);
    editor.dragBy(MIDDLE, [150, 0]);
    expect(applyFramed(editor)).toEqual({x: 1200, y: 0, w: 1304, h: 1000});
  });

  test('after a small 16:9 is widened by its bottom handle', () => {
    const editor = openEditor(PHOTO);
    editor.openCrop();
    editor.chooseRatio('16:9');
    editor.drag(editor.handle(1, 1), MIDDLE);
    editor.dragBy(editor.handle(0, 1), [0, 120]);
    expect(applyFramed(editor).w).toBeGreaterThan(3000);
  });

  test('after a touch has stopped the box as it glided into view', () => {
    const editor = cropPhoto();
    editor.chooseRatio('16:9');
    const [x, y] = editor.handle(0, -1);
    editor.swipe(line([x, y], [x, y - 120]));
    editor.wait(32);
    editor.swipe([[195, 640]]);
    editor.wait(300);
    expect(applyFramed(editor).w).toBeGreaterThan(3000);
  });
});

describe('the box that Crop offers', () => {
  test('is no change until it is applied, and Reset widens it', () => {
    const editor = cropLongPageAt(7000);
    const {markup} = editor;
    expect(editor.box()).toEqual({x: 0, y: 6058, w: 1080, h: 1884});
    expect(markup).toMatchObject({has_changes: false, can_undo: false});
    editor.press(markup.cropping.reset);
    editor.press('applyCrop');
    expect(markup.crop).toBeNull();
  });

  test('goes along as the page is scrolled', () => {
    const editor = cropLongPageAt(3000);
    editor.scrollTo(9000);
    expect(centreOf(applyFramed(editor)).y).toEqual(near(9000, 100));
  });

  test('stops where it is when a finger lands on Apply during a fling', () => {
    const editor = cropLongPageAt(3000);
    editor.swipe(...[150, 250].map(x => line([x, 500], [x, 200])));
    editor.wait(50);
    editor.down([350, 720]);
    applyFramed(editor);
  });

  test('stays put once it is touched', () => {
    const editor = cropLongPageAt(7000);
    editor.dragBy(MIDDLE, [0, 30]);
    editor.press('applyCrop');
    expect(editor.markup.crop).toEqual({x: 0, y: 6157, w: 1080, h: 1884});
  });

  test('is free, though the whole image was last seen under its own ratio', () => {
    const editor = openEditor(PHOTO);
    editor.openCrop();
    editor.chooseRatio('4:3');
    editor.press('applyCrop');
    editor.pinch(MIDDLE, 4);
    editor.openCrop();
    expect(editor.markup.cropping.ratio).toBe('free');
  });
});

describe('opening Crop', () => {
  test('keeps the part in view, and Cancel returns to the same view', () => {
    const editor = openEditor(LONG_PAGE);
    editor.scrollTo(7000);
    editor.zoomBy({x: 100, y: 300}, 2);
    const {view} = editor.scene;
    const {x, y} = middleInView(editor);

    editor.openCrop();
    expect(middleInView(editor)).toEqual({x: near(x, 1), y: near(y, 1)});
    expect(editor.scene.view.scale / view.scale).toBeCloseTo(326 / 390);
    editor.dragBy(editor.handle(1, 1), [-100, -200]);
    editor.chooseRatio('1:1');
    editor.press('cancelCrop');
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
    editor.press('applyCrop');
    editor.openCrop();
    expect(editor.markup.cropping.ratio).toBe('1:1');
    expect(editor.boxOnScreen()).toMatchObject({
      x: near(32, 0.01),
      w: near(326, 0.01),
    });
    editor.press('applyCrop');
    expect(editor.markup.history.undoStack).toHaveLength(1);
  });
});

test('zoomed in on a crop, the box opens around the part in view, which Apply shows at 1×', () => {
  const editor = cropPhoto();
  editor.press('applyCrop');
  editor.pinch(MIDDLE, 4);
  editor.openCrop();
  expect(applyFramed(editor)).toMatchObject({
    x: near(2750, 1),
    w: near(500, 2),
  });
  expect(editor.markup.viewpoint.zoom).toBe(1);
});

test('a long page’s crop reopens whole, wherever it is scrolled to', () => {
  const editor = wholeLongPageAt(9000);
  editor.drag(editor.handle(0, 1), editor.onScreen(540, 9000));
  editor.press('applyCrop');
  editor.scrollTo(4000);
  editor.openCrop();
  expect(editor.box()).toEqual(editor.markup.crop);
});

describe('an edge that is off screen', () => {
  test('has a sign, and no handle or corner', () => {
    const editor = wholeLongPageAt(7000);
    const rows = editor.handlePixels().map(({y}) => y);
    expect([Math.min(...rows), Math.max(...rows)]).toEqual([
      near(MIDDLE[1], 12),
      near(MIDDLE[1], 12),
    ]);
    const {at} = editor.look();
    for (const y of [HEAD, FOOT]) {
      expect(at(180, y)[0]).toBeLessThan(at(150, y)[0] / 2);
    }
  });

  test('is pulled in by its sign, and the place is kept', () => {
    const editor = wholeLongPageAt(7000);
    const {scale} = editor.scene.view;
    editor.drag([195, HEAD], editor.onScreen(540, 7000));
    expect(editor.box()).toEqual({x: 0, y: 7000, w: 1080, h: 8000});
    expect(editor.scene.view.scale).toBeCloseTo(scale);
    expect(editor.boxOnScreen().y).toBeCloseTo(HEAD);
  });

  test('stays there when its sign is only touched', () => {
    const editor = wholeLongPageAt(7000);
    const {view} = editor.scene;
    editor.down([195, FOOT]);
    editor.move([197, FOOT + 5]);
    editor.wait(1000);
    editor.up([197, FOOT + 5]);
    expect(editor.box()).toEqual(editor.markup.bounds);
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

  test('stays there when the side beside it is dragged', () => {
    const editor = wholeLongPageAt(7000);
    editor.drag([32, HEAD], [132, HEAD + 40]);
    expect(editor.box()).toMatchObject({x: 331, y: 0, h: 15000});
  });
});

describe('a handle held near the edge', () => {
  test('scrolls, as far as the image goes', () => {
    const editor = wholeLongPageAt(12000);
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
    const editor = wholeLongPageAt(7000);
    editor.down([195, FOOT]);
    editor.move([195, FOOT + 60]);
    const {y} = editor.scene.view;
    clock.now += 2000;
    editor.frame();
    expect(y - editor.scene.view.y).toBeCloseTo(45, 0);
  });

  test('scrolls back too, but not past the opposite edge', () => {
    const editor = wholeLongPageAt(7000);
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
    editor.drag([205, MIDDLE[1] + 8], [205, MIDDLE[1] + 108]);
    expect(editor.box()).toEqual({x: 0, y: 7331, w: 1080, h});
  });

  test('can be thinner when zoomed in', () => {
    const heightAt = zoom => {
      const editor = openEditor(LONG_PAGE);
      editor.zoomBy({x: 195, y: 300}, zoom);
      editor.openCrop();
      editor.drag(editor.handle(0, 1), [195, HEAD]);
      return editor.box().h;
    };
    expect([heightAt(1), heightAt(8)]).toEqual([near(47, 1), near(6, 1)]);
  });

  test('is taken by its corner, though the scrollbar lies beside that', () => {
    const editor = openEditor(LONG_PAGE);
    editor.openCrop();
    const [x, y] = editor.handle(1, -1);
    editor.drag([x + 15, y], [x + 15, editor.onScreen(0, 600)[1]]);
    expect(applyFramed(editor)).toMatchObject({y: 600, h: 1284});
  });

  test('cannot be scrolled out of sight', () => {
    const editor = cropLongPageAt(7000);
    editor.keepRows(7000, 7400);
    editor.swipe(line([195, 620], [195, 20]));
    editor.wait(1000);
    expect(applyFramed(editor)).toMatchObject({y: 7000, h: 400});
  });

  test('is widened by a quick drag past the area, with its handle still in view', () => {
    const editor = cropPhoto();
    editor.down([32, MIDDLE[1]]);
    editor.move([2, MIDDLE[1]]);
    expect(editor.scene.limits.subject.w).toBe(2184);
    expect(editor.boxOnScreen().x).toBeCloseTo(32);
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
    editor.press('applyCrop');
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
    const editor = wholeLongPageAt(3000);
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
      editor.press('applyCrop');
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
  test('Apply takes the box, once, and the crop is refitted', () => {
    const editor = cropPhoto();
    editor.drag(MIDDLE, [190, MIDDLE[1]]);
    editor.press('applyCrop');
    editor.press('applyCrop');
    expect(editor.markup.crop).toEqual({...BY_HAND, x: 1969});
    expect(editor.markup.history.undoStack).toHaveLength(1);
    expect(editor.scene.view.scale).toBeCloseTo(390 / 2000);
  });

  test('the other tools, Undo and Redo wait for Apply or Cancel', () => {
    const editor = openEditor(PHOTO);
    const {markup} = editor;
    [100, 200].forEach(x => editor.drag([x, 300], [x, 350]));
    editor.press('undo');
    editor.press('chooseTool', 'eraser');
    editor.openCrop();
    editor.chooseRatio('1:1');
    const {history} = markup;
    editor.press('chooseTool', 'cover');
    editor.press('redo');
    editor.press('undo');
    editor.press('undo');
    expect(markup.setup.tool.name).toBe('crop');
    editor.press('cancelCrop');
    expect(markup.history).toBe(history);
    expect(markup.setup.tool.name).toBe('eraser');
  });

  test('one that is redone reopens with its ratio', () => {
    const editor = cropPhoto();
    editor.chooseRatio('4:3');
    ['applyCrop', 'undo', 'redo'].forEach(action => editor.press(action));
    editor.openCrop();
    expect([editor.box(), editor.markup.cropping.ratio]).toEqual([
      BY_HAND,
      '4:3',
    ]);
  });

  test('Reset widens a crop to the whole source, and keeps the place', () => {
    const editor = cropLongPageAt(7000);
    editor.chooseRatio('1:1');
    editor.press('applyCrop');
    editor.openCrop();
    editor.press(editor.markup.cropping.reset);
    editor.wait(500);
    expect(editor.markup.cropping.ratio).toBe('free');
    editor.press('applyCrop');
    expect(editor.markup.crop).toBeNull();
    expect(middleInView(editor).y).toEqual(near(7000, 200));
  });

  test('undoing or redoing a crop of an end far away shows that end', () => {
    const editor = wholeLongPageAt(9000);
    editor.drag(editor.handle(0, 1), editor.onScreen(540, 9000));
    editor.press('applyCrop');
    for (const action of ['undo', 'redo']) {
      editor.scrollTo(2000);
      editor.press(action);
      editor.wait(300);
      expect(editor.onScreen(0, 9000)[1]).toEqual(near(340, 341));
    }
  });

  test('undoing a crop of a long page stays at that passage', () => {
    const editor = cropLongPageAt(7000);
    editor.keepRows(7000, 7400);
    editor.press('applyCrop');
    editor.press('undo');
    expect(middleInView(editor).y).toEqual(near(7200, 5));
  });
});
