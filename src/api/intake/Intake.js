// Brings images in, and keeps them until they are saved or discarded. An
// arrival is `{originals, problems}`: what came, and why the others did not.
import Disk from './Disk';
import Picker from './Picker';
import ShareIn from './ShareIn';
import {discard, keep, keepTyped, restore} from './originals';
import {prepare} from './prepare';

export default {
  /** Resolves to the originals that earlier runs left. Call it first, once. */
  restore() {
    Disk.sweep();
    return restore();
  },

  /** Shows the system's picker, and resolves to an arrival. */
  pick: async () => keep(await Picker.choose()),

  /** Hands over what other apps share. Returns how to stop. */
  listen: onArrival =>
    ShareIn.subscribe(async entries => onArrival(await keep(entries))),

  prepare,
  keepTyped,
  discard,
};
