import {flow, types} from 'mobx-state-tree';
import {numberedTitle} from '../../utils/item_rules';

const NUMBERED = /^(.+) \((\d+)\)$/;

/** Saves waiting images as they are, one at a time, and each for good. */
const BatchSave = types
  .model('BatchSave', {done_count: 0, is_stopped: false})
  .volatile(() => ({edits: []}))
  .actions(self => ({
    /**
     * Files `edits` beside the saved `first`, which is image `number` of them all.
     * It is done at once, so that those which a kill or Stop cuts off still have
     * it. Their titles are only suggested, so a later batch can give them others.
     */
    fileBeside(first, number, edits) {
      const {title, category, is_title_suggested} = first.draft;
      const [, stem = title.trim(), count = number] =
        (is_title_suggested && NUMBERED.exec(title)) || [];
      self.edits = edits;
      edits.forEach(({draft}, index) => {
        draft.change('category', category);
        draft.startWith({
          title: numberedTitle(stem, Number(count) + index + 1),
        });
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
