'worklet';

import {Skia} from '@shopify/react-native-skia';
import {makeBrush, releaseBrush} from '../marks/paint';
import {createBoard, releaseBoard} from '../ink/board';
import {createPhotoTiles, releasePhotoTiles} from '../photo/tiles';
import {inflate, intersection, sameRect} from '../geometry/rect';
import {TOOLS} from '../tools/tools';
import {interrupt} from '../touch/fingers';
import {glideTo, moveView} from '../touch/glide';
import {announceRest} from '../touch/motion';
import {viewAt} from '../geometry/place';
import {
  carryOver,
  homeView,
  limitsFor,
  rectToImage,
  toImage,
} from '../geometry/viewport';

// A scene is all that the Editor or the Viewer shows. It lives on the UI
// thread, where touches change it in place, and it knows nothing of React.

/** `nextId` is above that of any stroke that the scene may be given. */
export const createScene = (photo, nextId, firstPlace) => ({
  photo,
  photoTiles: createPhotoTiles(),
  board: createBoard(nextId),
  brush: makeBrush(Skia),
  uploads: [],
  steps: [],
  firstPlace,
  announcedView: null,
  screen: null,
  /** Where the screen lies in the view that takes the touches. */
  origin: {x: 0, y: 0},
  density: 1,
  limits: null,
  view: null,
  tool: null,
  /** The {limits, view} to go back to, while a tool has a view of its own. */
  place: null,
  gesture: null,
  glide: null,
  lastTap: null,
  pages: null,
  /** The {id, view} of the page that a swipe last left. */
  left: null,
  isSliding: false,
  movedAt: 0,
  isSharp: false,
  needsPaint: false,
  /** Finished actions, in order, for the store. */
  outbox: [],
});

/** The part of the frame that is on screen. */
export const visiblePart = ({limits, view, screen}) =>
  intersection(limits.frame, rectToImage(view, screen));

/** The view within new `limits` that keeps the user's place. */
function viewWithin(
  limits,
  {place, limits: before, view, firstPlace},
  ownView,
) {
  if (!view) {
    return viewAt(limits, firstPlace);
  }
  if (ownView && !place) {
    return ownView(limits, {limits: before, view});
  }
  const last = place && !ownView ? place : {limits: before, view};
  return sameRect(last.limits.frame, limits.frame)
    ? carryOver(last.view, last.limits, limits)
    : homeView(limits, toImage(view, before.area));
}

/** A tool's `revision` rises when the store sets what its finger also changes. */
const isRevised = (scene, tool) => tool?.revision !== scene.tool?.revision;

function layOut(scene, {screen, density, frame, tool}) {
  const {margin = 0, ownView} = TOOLS[tool?.name] ?? {};
  const area = inflate(screen, -margin);
  if (
    scene.view &&
    sameRect(scene.limits.frame, frame) &&
    sameRect(scene.limits.area, area) &&
    scene.density === density
  ) {
    return;
  }
  interrupt(scene);
  // Between two revisions, the fingers have the later word.
  const subject = isRevised(scene, tool)
    ? tool?.subject
    : scene.limits?.subject;
  const limits = {...limitsFor(frame, area), subject};
  const view = viewWithin(limits, scene, ownView);
  const place = scene.place ?? {limits: scene.limits, view: scene.view};
  scene.place = ownView && scene.view ? place : null;
  Object.assign(scene, {screen, density, limits, glide: null, left: null});
  moveView(scene, view, 0);
}

/** Shows `photo` from its top if it is another page, and else in place. */
function takePages(scene, {photo, pages = null}) {
  if (pages?.id !== scene.pages?.id) {
    interrupt(scene);
    scene.view = null;
  }
  scene.photo = photo;
  scene.pages = pages;
}

function takeTool(scene, tool) {
  const mustRevise = tool?.name === scene.tool?.name && isRevised(scene, tool);
  if (mustRevise) {
    interrupt(scene);
  }
  scene.tool = tool;
  if (mustRevise) {
    TOOLS[tool.name].revise(scene);
  }
}

/**
 * Shows `frame` of `photo` on `screen`, with `tool` for one finger: null, or
 * {name} and that tool's options. The Viewer adds its `pages`.
 */
export function configure(scene, setup) {
  scene.origin = setup.origin ?? scene.origin;
  // The fingers have turned a page that the store has yet to hear of.
  const isStale = setup.pages?.turns < scene.pages?.turns;
  if (!isStale) {
    takePages(scene, setup);
  }
  layOut(scene, isStale ? {...setup, frame: scene.limits.frame} : setup);

  takeTool(scene, setup.tool);
  announceRest(scene);
  scene.needsPaint = true;
}

export function glideToPlace(scene, place) {
  if (scene.view) {
    interrupt(scene);
    scene.glide = glideTo(scene.view, viewAt(scene.limits, place));
    announceRest(scene);
  }
}

export function releaseScene(scene) {
  releaseBrush(scene.brush);
  releasePhotoTiles(scene);
  releaseBoard(scene.board);
}
