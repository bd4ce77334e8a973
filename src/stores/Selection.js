import {observable, reaction} from 'mobx';
import {flow, types} from 'mobx-state-tree';
import Repository from '../api/archive/Repository';
import {countOf} from '../utils/format';
import Archive from './Archive';
import Categories from './Categories';

const noIds = () => observable.set([], {deep: false});

/**
 * Chooses items, and moves or deletes them together. They stay chosen through
 * searches, filters and saves, until `Archive` stops selecting.
 */
const Selection = types
  .model('Selection')
  .volatile(() => ({
    ids: noIds(),
    /** Those of `ids` that the list on show leaves out. */
    hidden_ids: [],
  }))
  .views(self => ({
    get has_all() {
      const listed = self.ids.size - self.hidden_ids.length;
      return listed > 0 && listed >= Archive.listing.count;
    },
  }))
  .actions(self => {
    function* finish(outcome) {
      Archive.setSelecting(false);
      yield Archive.refresh();
      Archive.announce(outcome);
    }

    return {
      afterCreate() {
        reaction(() => Archive.is_selecting, self.clear);
        reaction(() => [Archive.listing, Archive.revision], self.followList);
      },

      /** A new set, so that no late answer adds to it. */
      clear() {
        self.ids = noIds();
        self.hidden_ids = [];
      },

      /** Finds the items that the list now hides, and lets go of deleted ones. */
      followList: flow(function* () {
        const among = [...self.ids];
        if (among.length === 0) {
          return;
        }
        const {listing} = Archive;
        try {
          const stored = new Set(yield Repository.listItemIds({among}));
          const listed = new Set(
            yield Repository.listItemIds({...listing.query, among}),
          );
          among
            .filter(id => !stored.has(id))
            .forEach(id => self.ids.delete(id));
          if (listing === Archive.listing) {
            self.hidden_ids = among.filter(
              id => self.ids.has(id) && !listed.has(id),
            );
          }
        } catch {
          // The list itself says that the archive cannot be read.
        }
      }),

      toggle({id}) {
        if (!self.ids.delete(id)) {
          self.ids.add(id);
        }
      },

      /** Adds all that the filters show, also on unread pages, or else clears. */
      toggleAll: flow(function* () {
        if (self.has_all) {
          self.clear();
          return;
        }
        const {ids} = self;
        const {key, query} = Archive.listing;
        const listed = yield Repository.listItemIds(query);
        if (key === Archive.listing.key) {
          listed.forEach(id => ids.add(id));
        }
      }),

      moveTo: flow(function* (categoryId) {
        const count = yield Repository.moveItems([...self.ids], categoryId);
        const place = Categories.fullName(categoryId);
        yield* finish(
          count > 0
            ? `Moved ${countOf(count, 'item')} to ${place}`
            : `Already in ${place}`,
        );
      }),

      delete: flow(function* () {
        const count = yield Repository.deleteItems([...self.ids]);
        yield* finish(`Deleted ${countOf(count, 'item')}`);
      }),
    };
  });

export default Selection.create();
