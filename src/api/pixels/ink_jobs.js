'worklet';

import {
  createPainter,
  paintJob,
  releasePainter,
} from '../../canvas/ink/painter';

// What the ink's thread does. Its `sources` are painters, one for each canvas.

function paintInk({Skia, sources}, id, job) {
  if (!sources.has(id)) {
    const painter = createPainter(Skia);
    sources.set(id, {painter, dispose: () => releasePainter(painter)});
  }
  return paintJob(sources.get(id).painter, job);
}

function freeInk({sources}, id) {
  sources.get(id).dispose();
  sources.delete(id);
}

export const INK_JOBS = {paintInk, freeInk};
