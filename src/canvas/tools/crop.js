'worklet';

import {Skia} from '@shopify/react-native-skia';
import {PALETTES} from '../../utils/theme';
import {
  dragBox,
  handleAt,
  handleFrame,
  handlePoint,
  HANDLES,
  isMiddle,
} from '../crop_box';
import {clipOut} from '../drawing';
import {
  ACROSS,
  centreOf,
  clamp,
  DOWN,
  inflate,
  overlaps,
  sameRect,
  toSkiaRect,
  union,
} from '../rect';
import {glideTo, moveView, restingView} from '../touch/glide';
import {panBy, rectToImage, rectToScreen, toImage} from '../viewport';
import {
  boxInView,
  openingView,
  shownBox,
  viewAfterDrag,
  viewOfBox,
} from '../crop_view';
import {outline} from './outline';

// Keeps the handles away from the screen's sides, where system gestures live.
const MARGIN_PX = 32;
// Less than a line of a page that fills the screen's width.
const LEAST_SIDE_PX = 14;
// A shorter drag is a thumb's wobble: it neither pulls an edge in nor scrolls.
const WOBBLE_PX = 8;
// Scrolling starts this near the area's edge, and is fastest this much further.
const SCROLL_NEAR_PX = 8;
const SCROLL_DEPTH_PX = 48;
const SCROLL_PX_PER_MS = 0.9;
// A late frame must not scroll by a leap.
const LONGEST_FRAME_MS = 50;
const HANDLE_LENGTH_PX = 18;
const HANDLE_WIDTH_PX = 4;
const HANDLE_COLOR = PALETTES.light.accent;

function setBox(scene, box) {
  scene.limits = {...scene.limits, subject: box};
}

/** How a finger holds the box along one axis: by an edge, or by its middle. */
function holdOn({limits, view}, axis, side, finger) {
  const [start, length] = axis;
  const edgeOf = rect => rect[start] + (side > 0 ? rect[length] : 0);
  const shown = shownBox(limits, view);
  const at = side
    ? edgeOf(shown)
    : clamp(finger[start], shown[start], shown[start] + shown[length]);
  const whole = side ? edgeOf(rectToScreen(view, limits.subject)) : at;
  return {
    axis,
    side,
    /** Where the held point is on screen, how far it has ranged, and where it began. */
    at,
    least: at,
    most: at,
    fromFinger: at - finger[start],
    inImage: (whole - view[start]) / view.scale,
    isOffScreen: Math.abs(whole - at) > 1,
  };
}

function down(scene, finger, now) {
  const {limits, view} = scene;
  const {subject: box, area, frame} = limits;
  const handle = handleAt(shownBox(limits, view), finger);
  const outgrowsArea = box.w * box.h * view.scale ** 2 > area.w * area.h + 1;
  // With nothing to move, or too much to see it move, the finger scrolls.
  if (!handle || (isMiddle(handle) && (outgrowsArea || sameRect(box, frame)))) {
    return null;
  }
  const holds = [
    holdOn(scene, ACROSS, handle.across, finger),
    holdOn(scene, DOWN, handle.down, finger),
  ].filter(({side}) => side || isMiddle(handle));
  return {box, handle, holds, seen: rectToImage(view, area), heldAt: now};
}

const hasMoved = ({least, most}) => most - least > WOBBLE_PX;

function reshape(scene, grab) {
  const {view, limits, tool} = scene;
  const {area} = limits;
  const shift = {x: 0, y: 0};
  for (const held of grab.holds) {
    const [start, length] = held.axis;
    if (!held.isOffScreen || hasMoved(held)) {
      const at = clamp(
        held.at,
        area[start] + (held.side > 0 ? LEAST_SIDE_PX : 0),
        area[start] + area[length] - (held.side < 0 ? LEAST_SIDE_PX : 0),
      );
      shift[start] = (at - view[start]) / view.scale - held.inImage;
    }
  }
  const box = dragBox(grab.box, grab.handle, shift, {
    bounds: limits.frame,
    ratio: tool.ratio,
    least: LEAST_SIDE_PX / view.scale,
  });
  const inView = rectToImage(view, area);
  grab.seen = union(grab.seen, inView);
  if (overlaps(box, inView)) {
    setBox(scene, box);
  }
}

function move(scene, grab, finger) {
  for (const held of grab.holds) {
    held.at = finger[held.axis[0]] + held.fromFinger;
    held.least = Math.min(held.least, held.at);
    held.most = Math.max(held.most, held.at);
  }
  reshape(scene, grab);
}

/** From -1 to 1: how hard a held point pushes at the area's near or far edge. */
function pushOf({axis: [start, length], side, at, least, most}, area, box) {
  const end = area[start] + area[length];
  const towardEnd = at - Math.max(end - SCROLL_NEAR_PX, least + WOBBLE_PX);
  const towardStart =
    Math.min(area[start] + SCROLL_NEAR_PX, most - WOBBLE_PX) - at;
  // An edge that closes in on the opposite one has nothing to scroll to.
  if (towardEnd > 0 && (side >= 0 || box[start] + box[length] > end + 1)) {
    return Math.min(towardEnd / SCROLL_DEPTH_PX, 1);
  }
  if (towardStart > 0 && (side <= 0 || box[start] < area[start] - 1)) {
    return -Math.min(towardStart / SCROLL_DEPTH_PX, 1);
  }
  return 0;
}

function hold(scene, grab, now) {
  const {limits, view} = scene;
  const box = rectToScreen(view, limits.subject);
  const reach =
    Math.min(now - grab.heldAt, LONGEST_FRAME_MS) * SCROLL_PX_PER_MS;
  const shift = {x: 0, y: 0};
  let isPushing = false;
  for (const held of grab.holds) {
    const push = pushOf(held, limits.area, box);
    shift[held.axis[0]] = -push * Math.abs(push) * reach;
    isPushing = isPushing || push !== 0;
  }
  grab.heldAt = now;
  const panned = panBy(limits, view, shift);
  if (panned.x !== view.x || panned.y !== view.y) {
    moveView(scene, panned, now);
    reshape(scene, grab);
  }
  return isPushing;
}

function up(scene, grab) {
  const {limits, view, tool} = scene;
  if (!sameRect(limits.subject, grab.box)) {
    scene.outbox.push({box: limits.subject, revision: tool.revision});
    scene.glide = glideTo(view, viewAfterDrag(limits, view, grab.seen));
  }
}

function cancel(scene, grab) {
  setBox(scene, grab.box);
}

/** The store has set the box: by a ratio, a reset or an undo. */
function revise(scene) {
  const near = toImage(scene.view, centreOf(scene.limits.area));
  setBox(scene, scene.tool.subject);
  scene.glide = glideTo(scene.view, viewOfBox(scene.limits, near));
}

function rest(scene) {
  const part = boxInView(scene.limits, restingView(scene));
  scene.outbox.push({middleInView: centreOf(part)});
}

/** A bracket at a corner, or a bar on a side. */
function drawHandle(canvas, paint, box, handle) {
  const {x, y} = handlePoint(box, handle);
  const {across, down: vertical} = handle;
  const w = Math.min(HANDLE_LENGTH_PX, box.w / 4);
  const h = Math.min(HANDLE_LENGTH_PX, box.h / 4);
  if (vertical !== 0) {
    canvas.drawLine(
      x - (w * (1 + across)) / 2,
      y,
      x + (w * (1 - across)) / 2,
      y,
      paint,
    );
  }
  if (across !== 0) {
    canvas.drawLine(
      x,
      y - (h * (1 + vertical)) / 2,
      x,
      y + (h * (1 - vertical)) / 2,
      paint,
    );
  }
}

function draw(canvas, {board: {paint}, limits, view}) {
  const box = rectToScreen(view, limits.subject);
  const shown = shownBox(limits, view);
  canvas.save();
  clipOut(canvas, box);
  canvas.drawColor(Skia.Color('#00000088'));
  canvas.restore();
  outline(paint, 'white', 1, () => canvas.drawRect(toSkiaRect(box), paint));
  const frame = inflate(handleFrame(shown), HANDLE_WIDTH_PX / 2);
  outline(paint, HANDLE_COLOR, HANDLE_WIDTH_PX, () =>
    HANDLES.forEach(handle => drawHandle(canvas, paint, frame, handle)),
  );
}

export const crop = {
  margin: MARGIN_PX,
  ownView: openingView,
  revise,
  rest,
  down,
  move,
  hold,
  up,
  cancel,
  draw,
};
