import {flow, types} from 'mobx-state-tree';
import Repository from '../../api/archive/Repository';
import {isFoundBy} from '../../api/archive/matching';
import {explain} from '../../utils/problem';
import Categories from '../Categories';

export const PAGE_SIZE = 50;

const isNotAmong = items => {
  const ids = new Set(items.map(({id}) => id));
  return ({id}) => !ids.has(id);
};

const isViewable = row => row.type === 'image' && !row.departure;

/**
 * What one query has found so far. A row is an item, as plain data. So that
 * none vanishes before the user's eyes, a row may stand out of order, with the
 * `displacement` 'saved' or 'renamed', or outside the filters, with the
 * `departure` 'moved' or 'unmatched'.
 */
const Listing = types
  .model('Listing', {
    query: types.frozen(),
    /** Listings with one key share a scroll position. */
    key: types.number,
  })
  .volatile(() => ({
    rows: [],
    /** Where the next page starts, or null after the last. */
    next: null,
    /** The row that the list opens at, if not its first. */
    opening_index: undefined,
    problem: null,
  }))
  .views(self => ({
    indexOf: id => self.rows.findIndex(row => row.id === id),
  }))
  .actions(self => {
    let pageRead = null;

    const appendPage = flow(function* () {
      const page = {after: self.next, limit: PAGE_SIZE};
      try {
        const {items, next} = yield Repository.listItems({
          ...self.query,
          ...page,
        });
        // A displaced row takes its own place once that has been read.
        self.rows = self.rows.filter(isNotAmong(items)).concat(items);
        self.next = next;
      } catch (error) {
        self.problem = explain(error);
      }
      pageRead = null;
    });

    function departureOf(item) {
      const {categoryId, search} = self.query;
      const path = Categories.pathTo(item.categoryId);
      if (categoryId && !path.some(({id}) => id === categoryId)) {
        return 'moved';
      }
      return isFoundBy(item, search) ? undefined : 'unmatched';
    }

    function findAround(id) {
      const index = self.indexOf(id);
      const rows = index < 0 ? [] : self.rows;
      return {
        previous: rows.slice(0, index).reverse().find(isViewable) ?? null,
        next: rows.slice(index + 1).find(isViewable) ?? null,
      };
    }

    return {
      readFirst: flow(function* (limit) {
        try {
          const page = yield Repository.listItems({...self.query, limit});
          self.rows = page.items;
          self.next = page.next;
        } catch (error) {
          self.problem = explain(error);
        }
      }),

      async readNextPage() {
        if (self.next && !self.problem) {
          await (pageRead ??= appendPage());
        }
      },

      /** Opens at these items. If they sort beyond the first page, they lead it. */
      openAt(items) {
        if (items.some(isNotAmong(self.rows))) {
          self.rows = items
            .map(item => ({...item, displacement: 'saved'}))
            .concat(self.rows.filter(isNotAmong(items)));
        }
        self.opening_index = self.indexOf(items[0].id) || undefined;
      },

      /** Gives a row its item's new values, and leaves it where it is. */
      update(item) {
        const isRenamed = row =>
          self.query.sort === 'title' && row.title !== item.title;
        const updated = row => ({
          ...item,
          displacement: isRenamed(row) ? 'renamed' : row.displacement,
          departure: departureOf(item),
        });
        self.rows = self.rows.map(row =>
          row.id === item.id ? updated(row) : row,
        );
      },

      remove(id) {
        self.rows = self.rows.filter(row => row.id !== id);
      },

      /** The images before and after a row, reading as many pages as it takes. */
      findNeighbours: flow(function* (id) {
        const mayFollow = () =>
          self.next && !self.problem && self.indexOf(id) >= 0;
        while (!findAround(id).next && mayFollow()) {
          yield self.readNextPage();
        }
        return findAround(id);
      }),
    };
  });

export default Listing;
