import {rectToScreen} from '../../src/canvas/geometry/viewport';
import {photoOf} from '../support/photos';
import {makeImage} from '../support/pixels';
import {line, openCanvas} from './replay';

const COLORS = {red: [255, 0, 0], lime: [0, 255, 0], blue: [0, 0, 255]};
const NO_BARS = {top: 0, bottom: 0};
const PAGES = [
  {id: 'red', photo: photoOf(makeImage(400, 400, 'red'))},
  {id: 'lime', photo: photoOf(makeImage(200, 1000, 'lime'))},
  {id: 'blue', photo: photoOf(makeImage(800, 400, 'blue'))},
];

function showing(index, swipes = 0, bars = NO_BARS) {
  const {id, photo} = PAGES[index];
  const list = PAGES.slice(Math.max(index - 1, 0), index + 2).map(page => ({
    ...page,
    bars,
  }));
  return {photo, setup: {pages: {id, list, swipes}}};
}

const LEFTWARD = line([300, 200], [100, 210]);
const RIGHTWARD = line([100, 200], [300, 190]);

const colorsAcross = canvas =>
  [20, 380].map(x =>
    Object.keys(COLORS).find(
      name => String(COLORS[name]) === String(canvas.look().at(x, 200)),
    ),
  );

test('the neighbour slides in beside the image, and no frame is without them', () => {
  const canvas = openCanvas(showing(1));
  canvas.down([300, 200]);
  LEFTWARD.forEach(at => canvas.move(at));
  expect(colorsAcross(canvas)).toEqual(['lime', 'blue']);
  canvas.up(LEFTWARD.at(-1));
  expect(canvas.actions).toEqual([{swipedTo: 'next'}]);

  for (let frame = 0; frame < 20; frame++) {
    const {at} = canvas.look();
    const bare = Array.from({length: 400}, (_, x) => at(x, 200)).filter(
      pixel => !pixel.includes(255),
    );
    expect(bare.length).toBeLessThanOrEqual(18);
    canvas.wait(16);
  }
  expect(colorsAcross(canvas)).toEqual(['blue', 'blue']);
  expect(canvas.scene.view).toEqual({scale: 0.5, x: 0, y: 100});
});

test.each([
  ['a short flick', line([200, 200], [140, 200], 3), 0, ['next']],
  ['a long slow drag', LEFTWARD, 500, ['next']],
  ['a short slow drag', line([200, 200], [120, 200]), 500, []],
  [
    'a drag that is flicked back',
    [...LEFTWARD, ...line([100, 200], [260, 200], 6)],
    0,
    [],
  ],
  [
    'a swipe that sets out upward',
    [[300, 215], [301, 200], ...LEFTWARD],
    0,
    ['next'],
  ],
  ['a scroll that strays', [...line([200, 390], [205, 300]), [10, 280]], 0, []],
])('what %s turns to', (_, path, rest, turned) => {
  const canvas = openCanvas(showing(1));
  canvas.down(path[0]);
  for (const at of path) {
    canvas.wait(16);
    canvas.move(at);
  }
  canvas.wait(rest);
  canvas.up(path.at(-1));
  canvas.wait(1000);
  expect(canvas.actions.map(({swipedTo}) => swipedTo)).toEqual(turned);
  expect(canvas.scene.view.x).toBeCloseTo(0);
});

test('zoomed in, a swipe pans and never changes the image, at its edge too', () => {
  const canvas = openCanvas(showing(1));
  canvas.zoomBy({x: 200, y: 200}, 1.5);
  canvas.swipe(LEFTWARD);
  canvas.wait(1000);
  canvas.swipe(LEFTWARD);
  canvas.wait(1000);
  expect(canvas.scene.view.x).toBe(-200);
  expect(canvas.actions).toEqual([]);
});

test('two fingers never change the image, nor does the one that stays', () => {
  const canvas = openCanvas(showing(1));
  canvas.down([300, 100], [300, 300]);
  canvas.up(null, [300, 300]);
  canvas.move([50, 100]);
  canvas.up([50, 100]);
  expect(canvas.actions).toEqual([]);
});

test('past the last image, it gives a little and springs back', () => {
  const canvas = openCanvas(showing(2));
  canvas.swipe(LEFTWARD);
  expect(canvas.scene.view.x).toBe(-47.5);
  canvas.wait(1000);
  expect(canvas.scene.view.x).toBe(0);
});

test('a second swipe counts while the first still slides', () => {
  const canvas = openCanvas(showing(0));
  canvas.swipe(LEFTWARD);
  canvas.show(showing(1, 1));
  canvas.wait(20);
  canvas.swipe(line([300, 200], [220, 200], 3));
  canvas.wait(1000);
  expect(colorsAcross(canvas)).toEqual(['blue', 'blue']);
});

test('a store that lags behind the swipes does not turn the page back', () => {
  const canvas = openCanvas(showing(1));
  canvas.swipe(LEFTWARD);
  canvas.wait(500);
  canvas.swipe(RIGHTWARD);
  canvas.wait(500);
  canvas.show(showing(2, 1));
  expect(colorsAcross(canvas)).toEqual(['lime', 'lime']);
});

test('a long page keeps its place for a swipe straight back', () => {
  const canvas = openCanvas(showing(1));
  canvas.swipe(line([200, 390], [200, 90]));
  canvas.wait(1000);
  const {y} = canvas.scene.view;
  canvas.swipe(LEFTWARD);
  canvas.show(showing(2, 1));
  canvas.wait(500);
  canvas.swipe(RIGHTWARD);
  canvas.wait(500);
  expect([y < -300, canvas.scene.view.y]).toEqual([true, y]);
});

test('a long page has its scrollbar once it has slid in', () => {
  const canvas = openCanvas(showing(0));
  canvas.swipe(line([300.1, 200], [99.3, 200], 7));
  canvas.wait(1000);
  expect(canvas.look().at(395, 20)).not.toEqual(COLORS.lime);
});

test('a page that the store turns to opens at 1×, and a sharper photo moves nothing', () => {
  const canvas = openCanvas(showing(1));
  canvas.zoomBy({x: 200, y: 200}, 2);
  const {view} = canvas.scene;
  canvas.show({...showing(1), photo: {...PAGES[1].photo}});
  expect(canvas.scene.view).toEqual(view);
  canvas.show(showing(0));
  expect(canvas.scene.view).toEqual({scale: 1, x: 0, y: 0});
});

test.each([15, 60])(
  'a drag up scrolls all the way, though its first %d px lean sideways',
  lean => {
    const canvas = openCanvas(showing(1));
    const bend = [200 + lean, 385];
    const path = [
      ...line([200, 390], bend),
      ...line(bend, [200 + lean, 90], 30),
    ];
    canvas.down(path[0]);
    path.forEach(at => canvas.move(at));
    expect(canvas.scene.view).toEqual({
      scale: 2,
      x: 0,
      y: expect.closeTo(-300),
    });
    canvas.up(path.at(-1));
    expect(canvas.actions).toEqual([]);
  },
);

test('a swipe counts before the store has named the next page, and while it changes the page', () => {
  const canvas = openCanvas(showing(0));
  canvas.swipe(LEFTWARD);
  canvas.swipe(LEFTWARD);
  canvas.down(RIGHTWARD[0]);
  canvas.move(RIGHTWARD[2]);
  canvas.show(showing(2, 2));
  canvas.up(RIGHTWARD.at(-1));
  canvas.wait(500);
  expect(canvas.actions.map(({swipedTo}) => swipedTo)).toEqual([
    'next',
    'next',
    'previous',
  ]);
  expect(colorsAcross(canvas)).toEqual(['lime', 'lime']);
});

test('a page keeps its zoom and its place, however far the store goes and comes back', () => {
  const canvas = openCanvas(showing(0));
  canvas.zoomBy({x: 100, y: 300}, 3);
  const {view} = canvas.scene;
  [1, 2, 1, 0].forEach(index => canvas.show(showing(index)));
  expect(canvas.scene.view).toEqual({
    scale: 3,
    x: expect.closeTo(view.x),
    y: expect.closeTo(view.y),
  });
});

test('a page that was left zoomed in slides back beside the other, not over it', () => {
  const canvas = openCanvas(showing(0));
  canvas.zoomBy({x: 100, y: 300}, 3);
  canvas.show(showing(1));
  canvas.down(RIGHTWARD[0]);
  canvas.move(RIGHTWARD.at(-1));
  expect(colorsAcross(canvas)).toEqual(['red', 'lime']);
});

test.each([
  [0, 1],
  [0, 4],
  [1, 1],
  [1, 8],
])('page %d at %d× can show either end clear of the bars', (index, zoom) => {
  const canvas = openCanvas(showing(index, 0, {top: 50, bottom: 90}));
  const {scene} = canvas;
  canvas.zoomBy({x: 200, y: 200}, zoom);
  function draggedTo(y) {
    canvas.swipe(line([200, 200], [200, y]));
    canvas.wait(1000);
    return rectToScreen(scene.view, scene.limits.frame);
  }
  expect(draggedTo(20000).y).toBeCloseTo(50);
  const {y, h} = draggedTo(-20000);
  expect(y + h).toBeCloseTo(310);
});
