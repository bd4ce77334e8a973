'worklet';

import {Skia} from '@shopify/react-native-skia';
import {viewAt} from '../geometry/place';
import {intersection} from '../geometry/rect';
import {rectToImage} from '../geometry/viewport';
import {createInk, releaseInk} from '../ink/ink';
import {makeBrush, releaseBrush} from '../marks/paint';
import {createPhotoTiles, releasePhotoTiles} from '../photo/tiles';
import {TOOLS} from '../tools/tools';
import {holdNewPage, interrupt} from '../touch/fingers';
import {announceRest} from '../touch/gesture';
import {glideTo} from '../touch/glide';
import {layOut} from './layout';
import {takePages} from './pages';
import {aimAgain} from './steps';

// A scene is all that the Editor or the Viewer shows. It lives on the UI
// thread, where touches change it in place, and it knows nothing of React.

/** `nextId` is above that of any mark that the scene may be given. */
export const createScene = (photo, nextId, place) => ({
  photo,
  photoTiles: createPhotoTiles(),
  ink: createInk(nextId),
  brush: makeBrush(Skia),
  uploads: [],

  screen: null,
  /** Where the screen lies in the view that takes the touches. */
  origin: {x: 0, y: 0},
  density: 1,
  limits: null,
  view: null,
  /** Where the scene opens, and then what the store was last told. */
  place,

  tool: null,
  offeredBox: null,
  /** Undone and redone steps that wait for the view to reach them. */
  steps: [],

  gesture: null,
  glide: null,
  lastTap: null,

  pages: null,
  /** Where each page was left, by its id. */
  places: new Map(),
  /** While a page slides sideways, its view with no slide. */
  slidFrom: null,

  shownAt: Infinity,
  movedAt: 0,
  /** When the next frame is due, if nothing moves before. */
  wakesAt: Infinity,
  isSharp: false,
  needsPaint: false,
  /** Finished actions, in order, for the store. */
  outbox: [],
});

/** The part of the frame that is on screen. */
export const visiblePart = ({limits, view, screen}) =>
  intersection(limits.frame, rectToImage(view, screen));

/** A tool's `revision` rises when the store sets what its finger also changes. */
function takeTool(scene, tool) {
  const isRevised =
    tool?.name === scene.tool?.name && tool?.revision !== scene.tool?.revision;
  if (isRevised) {
    interrupt(scene);
  }
  scene.tool = tool;
  if (isRevised) {
    TOOLS[tool.name].revise(scene);
  }
}

/**
 * Shows the Viewer's `pages` on `screen`, or else `frame` of `photo`, with
 * `tool` for one finger: {name} and that tool's options.
 */
export function configure(
  scene,
  {pages, photo, frame, tool, returnTo, ...display},
) {
  scene.isSharp = scene.isSharp && scene.density === display.density;
  scene.screen = display.screen;
  scene.origin = display.origin ?? scene.origin;
  scene.density = display.density;
  if (!pages) {
    scene.photo = photo;
    layOut(scene, {frame, tool, returnTo});
    takeTool(scene, tool);
    aimAgain(scene);
  } else if (takePages(scene, pages)) {
    holdNewPage(scene);
  }
  announceRest(scene);
  scene.needsPaint = true;
}

export function glideToPlace(scene, place) {
  if (scene.view) {
    interrupt(scene);
    scene.glide = glideTo(scene.view, viewAt(scene.limits, place));
    // The store has that place, which the limits may not allow.
    scene.place = place;
    announceRest(scene);
  }
}

export function releaseScene(scene) {
  releasePhotoTiles(scene);
  releaseInk(scene);
  releaseBrush(scene.brush);
}
