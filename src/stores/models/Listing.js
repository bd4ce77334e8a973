import {flow, types} from 'mobx-state-tree';
import Repository from '../../api/archive/Repository';
import {explain} from '../../utils/problem';
import {isFoundBy} from '../../utils/search';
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
    /** For a type or a search: `{byCategory, everywhere}`, in any category. */
    counts: null,
    /** The row that the list opens at, if not its first. */
    opening_index: undefined,
    problem: null,
  }))
  .views(self => ({
    indexOf: id => self.rows.findIndex(row => row.id === id),

    /** Matches by category, descendants included. Under null are all of them. */
    get totals() {
      const totals = new Map();
      for (const [id, count] of Object.entries(self.counts.byCategory)) {
        for (const holder of [{id: null}, ...Categories.pathTo(id)]) {
          totals.set(holder.id, (totals.get(holder.id) ?? 0) + count);
        }
      }
      return totals;
    },

    /** How many items choosing this category would list. */
    countIn: id =>
      (self.counts ? self.totals.get(id) : Categories.find(id)?.count) ?? 0,

    /** The search's matches that the category and the type leave out. */
    get hidden_count() {
      const {search, categoryId} = self.query;
      return search && self.counts
        ? self.counts.everywhere - self.countIn(categoryId)
        : 0;
    },
  }))
  .actions(self => {
    let pageRead = null;
    let seenId = null;

    function* countAgain() {
      try {
        self.counts &&= yield Repository.countItems(self.query);
      } catch (error) {
        self.problem = explain(error);
      }
    }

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
        // Unfiltered, the categories' own counts hold, and cost nothing.
        const {type, search} = self.query;
        const read = type || search ? 'findItems' : 'listItems';
        try {
          const page = yield Repository[read]({...self.query, limit});
          self.counts = page.counts ?? null;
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
        const index = self.indexOf(items[0].id);
        if (index < 0) {
          self.rows = items
            .map(item => ({...item, displacement: 'saved'}))
            .concat(self.rows.filter(isNotAmong(items)));
        } else if (index > 0) {
          self.opening_index = index;
        }
      },

      /** Gives a row its item's new values, and leaves it where it is. */
      update: flow(function* (item) {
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
        yield* countAgain();
      }),

      remove: flow(function* (id) {
        self.rows = self.rows.filter(row => row.id !== id);
        yield* countAgain();
      }),

      noteSeen(id) {
        seenId = id;
      },

      /** The row of the image seen since the last call, or -1. */
      takeSeenIndex() {
        const index = self.indexOf(seenId);
        seenId = null;
        return index;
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
