import {intersection, rectOf} from '../../canvas/geometry/rect';
import {stopIfCancelled} from '../../utils/cancelling';
import {damagedImage} from '../../utils/import_problems';
import {isLasting} from '../../utils/open_failure';
import {createQueue} from '../../utils/queue';
import {damagedFile, lostPart} from '../../utils/stored_problems';
import {currentThread, isRunning, runJob} from './thread';

// A screen can show two parts, and the reader may go back to the one before.
const MAX_DECODED_PARTS = 3;

/** Runs the background's tasks one at a time, in order. */
export const inTurn = createQueue();
let lastId = 0;

/**
 * A piece of a page as bands of whole rows, one for each of the `parts` that it
 * shows: {part, top, piece}. Every row is in one band, so no seam can open.
 */
export function bandsOf(piece, parts) {
  const {area, height} = piece;
  const rowAt = y => Math.round(((y - area.y) * height) / area.h);
  return parts
    .map(part => {
      const shown = intersection(area, part.area);
      const top = Math.max(0, rowAt(part.area.y));
      const bottom = Math.min(height, rowAt(part.area.y + part.area.h));
      return {part, top, piece: {...piece, area: shown, height: bottom - top}};
    })
    .filter(band => band.piece.height > 0);
}

/**
 * A page's pixels, on the background thread. Each of its `parts` is
 * {locate, area, stored}, and is decoded when a picture needs it.
 */
export default class Source {
  id = ++lastId;
  closing = new AbortController();
  /** What each side of the imported file was divided by. */
  divisor = 1;
  thread = null;
  /** The parts that `thread` holds, the most recently used last. */
  decoded = [];

  constructor(parts, {mostDecoded = MAX_DECODED_PARTS} = {}) {
    this.mostDecoded = mostDecoded;
    this.parts = parts.map(part => ({...part, id: ++lastId, problem: null}));
  }

  get isClosed() {
    return this.closing.signal.aborted;
  }

  /** Decodes the first part, whose size may not be known before. */
  async measure() {
    const [part] = this.parts;
    const located = await part.locate();
    const size = await inTurn(() => this.decode(part, located));
    part.area = rectOf(size);
    this.divisor = located.divisor ?? 1;
    return size;
  }

  /**
   * Draws `piece` part by part, and resolves to what `job` makes of it. A part
   * that cannot be read is an error, unless there is an `onLostPart` to tell.
   */
  draw(job, piece, input, {signal, onLostPart} = {}) {
    const size = {width: piece.width, height: piece.height};
    const bands = bandsOf(piece, this.parts);
    return inTurn(async () => {
      let result;
      for (const [index, {part, ...rows}] of bands.entries()) {
        stopIfCancelled(signal, this.closing.signal);
        await this.hold(part);
        if (part.problem && !onLostPart) {
          throw lostPart(part.problem);
        } else if (part.problem) {
          onLostPart(part);
        }
        stopIfCancelled(signal, this.closing.signal);
        const band = {...rows, partId: part.id, origin: part.area};
        const name = index < bands.length - 1 ? 'drawBand' : job;
        result = await runJob(name, this.id, {...input, size, band});
      }
      return result;
    });
  }

  close() {
    this.closing.abort();
    return inTurn(async () => {
      for (const {id} of [this, ...this.decoded]) {
        if (isRunning(this.thread)) {
          // A thread that fails here is given up, which frees the pixels too.
          await runJob('free', id).catch(() => {});
        }
      }
    });
  }

  async hold(part) {
    if (!isRunning(this.thread)) {
      this.thread = currentThread();
      this.decoded = [];
    }
    if (this.decoded.includes(part)) {
      this.decoded = [...this.decoded.filter(each => each !== part), part];
    } else if (!part.problem) {
      try {
        await this.decode(part, await part.locate());
      } catch (error) {
        if (this.parts.length === 1 || !isLasting(error)) {
          throw error;
        }
        part.problem = error;
      }
    }
  }

  async decode(part, {file, orientation, assertWhole, release}) {
    try {
      stopIfCancelled(this.closing.signal);
      if (this.decoded.length === this.mostDecoded) {
        await runJob('free', this.decoded.shift().id);
      }
      const decoded = await runJob('decode', part.id, {file, orientation});
      if (!decoded) {
        throw part.stored ? damagedFile() : damagedImage();
      }
      this.thread = currentThread();
      this.decoded.push(part);
      if (decoded.mayBeDamaged) {
        await assertWhole?.();
      }
      return decoded.size;
    } finally {
      release?.();
    }
  }
}
