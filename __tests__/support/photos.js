import {flatten} from '../../src/canvas/flatten';
import {makePhoto} from '../../src/canvas/photo';
import {pixelsOf} from './pixels';

/** An opaque image as a photo that is whole at once, and asks for no tiles. */
export const photoOf = makePhoto;

/** The pixels that would be saved, before they are encoded. */
export const flattened = (source, strokes, frame) =>
  pixelsOf(flatten({source}, strokes, frame));
