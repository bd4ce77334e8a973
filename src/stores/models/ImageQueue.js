import {flow, types} from 'mobx-state-tree';
import Repository from '../../api/archive/Repository';
import Intake from '../../api/intake/Intake';

const without = (originals, gone) =>
  originals.filter(({id}) => !gone.some(other => other.id === id));

/** The imported images that are not saved yet. Only `remove` ends one. */
const ImageQueue = types
  .model('ImageQueue')
  .volatile(() => ({
    /** In the order of their turns. The first may be in the Editor. */
    in_line: [],
    /** Cut off by a kill or a crash. One may have caused it, so the user is asked. */
    interrupted: [],
    /** How many have had their turn since the line was last empty. */
    done_count: 0,
  }))
  .actions(self => {
    function leaveLine(originals) {
      const [first] = self.in_line;
      self.in_line = without(self.in_line, originals);
      if (self.in_line.length === 0) {
        self.done_count = 0;
      } else if (self.in_line[0] !== first) {
        self.done_count++;
      }
    }

    return {
      restore: flow(function* () {
        const originals = yield Intake.restore();
        // An item has its original's id. A kill can come between the save and
        // the original's removal.
        const items = yield Promise.allSettled(
          originals.map(({id}) => Repository.getItem(id)),
        );
        self.interrupted = [...self.interrupted, ...originals];
        self.remove(originals.filter((_, index) => items[index].value));
      }),

      add(originals) {
        self.in_line = [...self.in_line, ...originals];
      },

      resume() {
        self.add(self.interrupted);
        self.interrupted = [];
      },

      interrupt(original) {
        leaveLine([original]);
        self.interrupted = [original, ...self.interrupted];
      },

      /** For a save, or a discard that the user asked for. */
      remove(originals) {
        leaveLine(originals);
        self.interrupted = without(self.interrupted, originals);
        originals.forEach(Intake.discard);
      },
    };
  });

export default ImageQueue;
