import {flow, types} from 'mobx-state-tree';
import Repository from '../api/archive/Repository';
import {countOf} from '../utils/format';
import Archive from './Archive';
import Categories from './Categories';

/**
 * Chooses rows, and moves or deletes their items together. The ids belong to
 * the listing on show, so nothing that other filters hide stays selected.
 */
const Selection = types
  .model('Selection')
  .views(self => ({
    get ids() {
      return Archive.listing.selected_ids;
    },

    get has_all() {
      return self.ids.size > 0 && self.ids.size >= Archive.listing.count;
    },
  }))
  .actions(self => {
    function* finish(outcome) {
      yield Archive.refresh();
      Archive.setSelecting(false);
      Archive.announce(outcome);
    }

    return {
      toggle({id}) {
        if (!self.ids.delete(id)) {
          self.ids.add(id);
        }
      },

      /** All that the filters show, also on pages not read yet, or else none. */
      toggleAll: flow(function* () {
        const {selected_ids, query} = Archive.listing;
        selected_ids.replace(
          self.has_all ? [] : yield Repository.listItemIds(query),
        );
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
