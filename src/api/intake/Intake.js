// Brings images and links in, and keeps unsaved work until it is saved or
// discarded. See arrivals.js for a source, and records.js for a record.
import Disk from '../disk/Disk';
import Picker from './Picker';
import ShareIn from './ShareIn';
import {receive} from './arrivals';
import {check, prepare} from './prepare';
import {discard, keep, restore} from './records';

// The picker, the system's decoder and a share all name their copies by a UUID.
const COPY_NAME = /[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}\.\w+$/i;

// A file system's clock can be this coarse, and a share is copied at launch.
const CLOCK_STEP_MS = 2000;
const startedAt = Date.now() - CLOCK_STEP_MS;

/** Removes the temporary copies that earlier runs left behind. */
async function sweep() {
  for (const {name, file, modifiedAt} of await Disk.listTemporary()) {
    if (COPY_NAME.test(name) && modifiedAt < startedAt) {
      await Disk.release(file);
    }
  }
}

export default {
  /** Resolves to the records that earlier runs left. Call it first, once. */
  restore() {
    // What stays behind goes at the next launch.
    sweep().catch(() => {});
    return restore();
  },

  /** Shows the system's picker, and resolves to the chosen sources. */
  pick: () => Picker.choose(),

  /** Gives `take` the sources that other apps share. Returns how to stop. */
  listen: take => ShareIn.subscribe(take),

  receive,
  check,
  prepare,
  keep,
  discard,
};
