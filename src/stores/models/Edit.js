import {reaction} from 'mobx';
import {flow, types} from 'mobx-state-tree';
import uuid from 'react-native-uuid';
import Repository from '../../api/archive/Repository';
import Intake from '../../api/intake/Intake';
import Archive from '../Archive';
import ItemDraft from './ItemDraft';

// An edit goes through these in order. Only an image is ever opening or
// failed, and a save that does not succeed goes back to the state before it.
const STATES = ['waiting', 'opening', 'failed', 'open', 'saving', 'closed'];

/** One form's life, from its arrival until it is saved, discarded or put off. */
const Edit = types
  .model('Edit', {
    /** A new item takes this id, by which a later launch knows that it was saved. */
    id: types.optional(types.string, () => uuid.v4()),
    form: types.enumeration(['image', 'link', 'details']),
    state: types.optional(types.enumeration(STATES), 'waiting'),
    outcome: types.maybe(types.enumeration(['saved', 'discarded', 'put off'])),
    /** The stored item that it changes. */
    item: types.frozen(null),
    /** A new item's image, as `{file, origin, isLent}`. */
    original: types.frozen(null),
    draft: ItemDraft,
    /** The field that it was opened to type in. */
    focus: types.maybe(types.string),
  })
  .volatile(() => ({
    /** Why its image did not open: {message, isRetryable}. */
    failure: null,
    /** Stops the save that is under way. */
    controller: null,
  }))
  .views(self => ({
    get is_saving() {
      return self.state === 'saving';
    },
    get has_changes() {
      return self.draft.has_changes;
    },
    /** Its file was brought in, and can never be opened. */
    get is_refused() {
      return Boolean(self.original) && self.failure?.isRetryable === false;
    },
    /** Whether `cancel` would lose something that the user did. */
    get would_lose_work() {
      return self.has_changes && !self.is_refused && !self.failure?.isRetryable;
    },
    /** What has to outlast a kill, if anything: see api/intake/records.js. */
    get record() {
      const {id, form, item, original, draft, outcome} = self;
      const isOver = outcome === 'saved' || outcome === 'discarded';
      return !isOver && !self.is_refused && (original || draft.has_changes)
        ? {
            id,
            form,
            typed: draft.typed,
            category: draft.initial.category,
            itemId: item?.id,
            ...original,
          }
        : null;
    },
  }))
  .actions(self => {
    function* store({allowDuplicate, asCopy}, signal) {
      const {draft} = self;
      const values = asCopy ? draft.all_values : draft.values;
      if (values.url && !allowDuplicate) {
        const found = yield Repository.findDuplicates(values.url, {
          exceptId: values.id,
        });
        draft.showDuplicates(found);
        if (found.length > 0) {
          return null;
        }
      }
      const image = yield self.encode(signal);
      return yield Repository.saveItem(
        {...values, newId: self.id, image},
        {signal},
      );
    }

    return {
      afterCreate() {
        reaction(
          () => self.record,
          record => (record ? Intake.keep(record) : Intake.discard(self)),
        );
      },

      open() {
        self.state = 'open';
      },

      /** Only an image has anything to encode, or to free. */
      encode: async () => undefined,
      dispose() {},

      /** Resolves to the stored item, or to null with the reason in the draft. */
      save: flow(function* (options = {}) {
        const before = self.state;
        if (!['waiting', 'open'].includes(before) || !self.draft.check()) {
          return null;
        }
        self.state = 'saving';
        self.controller = new AbortController();
        try {
          const item = yield* store(options, self.controller.signal);
          if (item) {
            const keepsView = self.form === 'details' || before === 'waiting';
            yield keepsView ? Archive.itemChanged(item) : Archive.reveal(item);
            self.close('saved');
            return item;
          }
        } catch (error) {
          self.draft.showFailure(error);
        }
        self.state = self.outcome ? 'closed' : before;
        return null;
      }),

      stopSaving() {
        self.controller?.abort();
      },

      /** The user leaves. An image that may open another time is kept. */
      cancel() {
        self.close(self.failure?.isRetryable ? 'put off' : 'discarded');
      },

      close(outcome) {
        self.stopSaving();
        self.state = 'closed';
        self.outcome = outcome;
      },
    };
  });

export default Edit;
