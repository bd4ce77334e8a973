import {reaction} from 'mobx';
import {flow, types} from 'mobx-state-tree';
import uuid from 'react-native-uuid';
import Repository from '../../api/archive/Repository';
import Intake from '../../api/intake/Intake';
import {copyTitle} from '../../utils/item_rules';
import Archive from '../Archive';
import ItemDraft from './ItemDraft';

// Each state, and those that may follow it. Only an image is ever opening or
// failed. A save that does not succeed goes back to the state before it.
const NEXT_STATES = {
  waiting: ['opening', 'open', 'saving', 'closed'],
  opening: ['open', 'failed', 'closed'],
  failed: ['opening', 'closed'],
  open: ['saving', 'closed'],
  saving: ['waiting', 'open', 'closed'],
  closed: [],
};

/** One form's life, from its arrival until it is saved, discarded or put off. */
const ItemEdit = types
  .model('ItemEdit', {
    /** A new item takes this id, by which a later launch knows that it was saved. */
    id: types.optional(types.string, () => uuid.v4()),
    form: types.enumeration(['image', 'link', 'details']),
    state: types.optional(
      types.enumeration(Object.keys(NEXT_STATES)),
      'waiting',
    ),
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
    /** Whether its save has had Archive show the item, and so leads there. */
    is_revealed: false,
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
      const {id, form, item, original, draft, outcome, marked} = self;
      const isOver = outcome === 'saved' || outcome === 'discarded';
      return !isOver &&
        !self.is_refused &&
        (original || marked || draft.has_changes)
        ? {
            id,
            form,
            typed: draft.typed,
            initial: draft.initial,
            category: draft.initial.category,
            itemId: item?.id,
            marked,
            ...original,
          }
        : null;
    },
  }))
  .actions(self => {
    function* store({allowDuplicate, asCopy}, signal) {
      const {draft} = self;
      const values = asCopy ? draft.all_values : draft.values;
      const title =
        asCopy && !draft.isChanged('title')
          ? copyTitle(values.title)
          : values.title;
      if (values.url && !allowDuplicate) {
        const found = yield Repository.findDuplicates(values.url, {
          exceptId: values.id,
        });
        draft.showDuplicates(found);
        if (found.length > 0) {
          return null;
        }
      }
      const image = yield self.encode({signal, asCopy});
      return yield Repository.saveItem(
        {...values, title, newId: self.id, image},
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

      /** The one way to change state. Returns false for a step that is out of order. */
      enter(state) {
        const isNext = NEXT_STATES[self.state].includes(state);
        self.state = isNext ? state : self.state;
        return isNext;
      },

      open: () => self.enter('open'),

      /** Returns whether the screen under this edit goes on with the saved `item`. */
      handBack: () => self.form === 'details',

      /** Only an image has anything to encode, or to free. */
      encode: async () => undefined,
      dispose() {},

      /** Resolves to the stored item, or to null with the reason in the draft. */
      save: flow(function* (options = {}) {
        const before = self.state;
        if (!self.enter('saving')) {
          return null;
        }
        self.controller = new AbortController();
        try {
          const item =
            self.draft.check() &&
            (yield* store(options, self.controller.signal));
          if (item) {
            self.is_revealed = before === 'open' && !self.handBack(item);
            yield self.is_revealed
              ? Archive.reveal(item)
              : Archive.itemChanged(item);
            self.close('saved');
            return item;
          }
        } catch (error) {
          self.draft.showFailure(error);
        }
        self.enter(before);
        return null;
      }),

      stopSaving() {
        self.controller?.abort();
      },

      /** The user leaves. An image that may open another time is kept. */
      cancel() {
        self.close(self.failure?.isRetryable ? 'put off' : 'discarded');
      },

      /** A save that was past stopping counts, whatever closed the edit meanwhile. */
      close(outcome) {
        self.stopSaving();
        if (self.enter('closed') || outcome === 'saved') {
          self.outcome = outcome;
        }
      },
    };
  });

export default ItemEdit;
