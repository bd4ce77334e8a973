import {flow, types} from 'mobx-state-tree';
import {numberedTitle} from '../../utils/item_rules';

/** Saves waiting images as they are, one at a time, and each for good. */
const BatchSave = types
  .model('BatchSave', {done_count: 0, is_stopped: false})
  .volatile(() => ({edits: []}))
  .actions(self => ({
    /**
     * Files `edits` beside `item`, numbered from `firstNumber`. It is done for
     * all at once, so that those which a kill or Stop cuts off still have it.
     */
    fileBeside(item, edits, firstNumber) {
      self.edits = edits;
      edits.forEach(({draft}, index) => {
        draft.change('category', item.categoryId);
        if (draft.is_title_suggested) {
          draft.change('title', numberedTitle(item.title, firstNumber + index));
        }
      });
    },

    /** Resolves to `{title, origin, message}` for each that failed, and still waits. */
    run: flow(function* () {
      const failures = [];
      for (const {save, draft, original} of self.edits) {
        if (self.is_stopped) {
          break;
        }
        yield save();
        const message = draft.failure ?? draft.errors[draft.refusal?.field];
        if (message) {
          failures.push({title: draft.title, origin: original.origin, message});
        }
        self.done_count++;
      }
      return failures;
    }),

    stop() {
      self.is_stopped = true;
      self.edits[self.done_count]?.stopSaving();
    },
  }));

export default BatchSave;
