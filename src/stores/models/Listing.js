import {flow, types} from 'mobx-state-tree';
import Repository from '../../api/archive/Repository';
import {explain} from '../../utils/problem';
import Categories from '../Categories';

export const PAGE_SIZE = 50;

let lastKey = 0;

const isNotAmong = items => {
  const ids = new Set(items.map(({id}) => id));
  return ({id}) => !ids.has(id);
};

const isImage = row => row.type === 'image';

/** Matches by category, descendants included. Under null are all of them. */
function totalsOf({byCategory}) {
  const totals = new Map();
  for (const [id, count] of Object.entries(byCategory)) {
    for (const holder of [{id: null}, ...Categories.pathTo(id)]) {
      totals.set(holder.id, (totals.get(holder.id) ?? 0) + count);
    }
  }
  return totals;
}

/**
 * What one query has found so far. A row is an item, as plain data. So that it
 * stays in view, a row may stand out of order, with the `displacement` 'saved'
 * or 'renamed'.
 */
const Listing = types
  .model('Listing', {
    query: types.frozen(),
    /** Listings with one key share a scroll position. */
    key: types.optional(types.number, () => ++lastKey),
  })
  .volatile(() => ({
    rows: [],
    /** Where the next page starts, or null after the last. */
    next: null,
    /** For a type or a search: `{byCategory, everywhere}`, in any category. */
    counts: null,
    /** How many of its items are images, once the Viewer has asked. */
    image_count: null,
    /** `{id, index}` of the row removed last, which the Viewer may still show. */
    removed: null,
    /** The item saved or viewed last, until the list has gone there. */
    seen_id: null,
    /** The read of the next page, while it runs. */
    page_read: null,
    problem: null,
  }))
  .views(self => ({
    indexOf: id => self.rows.findIndex(row => row.id === id),

    /** Where a row is, or was until just now. Otherwise -1. */
    placeOf(id) {
      const index = self.indexOf(id);
      return index < 0 && self.removed?.id === id ? self.removed.index : index;
    },

    /** Whether the category on show, or one under it, holds `item`. */
    isInCategory: item =>
      !self.query.categoryId ||
      Categories.pathTo(item.categoryId).some(
        ({id}) => id === self.query.categoryId,
      ),

    /** The images before and after a row, among the rows read so far. */
    neighboursOf(id) {
      const index = self.placeOf(id);
      const others = index < 0 ? [] : self.rows.filter(row => row.id !== id);
      return {
        previous: others.slice(0, index).findLast(isImage) ?? null,
        next: others.slice(index).find(isImage) ?? null,
      };
    },

    /** A row's place among the images, from 1. It is 0 for no row. */
    imageNumberOf: id =>
      self.rows.filter(isImage).findIndex(row => row.id === id) + 1,

    get totals() {
      return totalsOf(self.counts);
    },

    /** How many items choosing this category would list. */
    countIn: id =>
      (self.counts ? self.totals.get(id) : Categories.countIn(id)) ?? 0,

    /** How many items it lists, on all its pages. */
    get count() {
      return self.countIn(self.query.categoryId);
    },

    /** The search's matches that the category and the type leave out. */
    get hidden_count() {
      return self.query.search && self.counts
        ? self.counts.everywhere - self.count
        : 0;
    },
  }))
  .actions(self => {
    function* countAgain() {
      try {
        self.counts &&= yield Repository.countItems(self.query);
      } catch (error) {
        self.problem = explain(error);
      }
      if (self.image_count !== null) {
        yield self.countImages();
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
      self.page_read = null;
    });

    return {
      /** Rows that are known to be `unchanged` are kept, and so not drawn again. */
      readFirst: flow(function* (limit, unchanged = []) {
        const kept = new Map(unchanged.map(row => [row.id, row]));
        // Unfiltered, the categories' own counts hold, and cost nothing.
        const {type, search} = self.query;
        const read = type || search ? 'findItems' : 'listItems';
        try {
          const page = yield Repository[read]({...self.query, limit});
          self.counts = page.counts ?? null;
          self.rows = page.items.map(item => kept.get(item.id) ?? item);
          self.next = page.next;
        } catch (error) {
          self.problem = explain(error);
        }
      }),

      countImages: flow(function* () {
        const query = {...self.query, type: 'image'};
        // The images can be looked through without their count.
        const counts = yield Repository.countItems(query).catch(() => null);
        self.image_count =
          counts && (totalsOf(counts).get(query.categoryId) ?? 0);
      }),

      async readNextPage() {
        if (self.next && !self.problem) {
          await (self.page_read ??= appendPage());
        }
      },

      /** Opens at this item. If it sorts beyond the first page, it leads that. */
      openAt(item) {
        self.seen_id = item.id;
        if (self.indexOf(item.id) < 0) {
          self.rows = [{...item, displacement: 'saved'}, ...self.rows];
        }
      },

      /** Gives a row its item's new values, and leaves it where it is. */
      update: flow(function* (item) {
        const isRenamed = row =>
          self.query.sort === 'title' && row.title !== item.title;
        const updated = row => ({
          ...item,
          displacement: isRenamed(row) ? 'renamed' : row.displacement,
        });
        self.rows = self.rows.map(row =>
          row.id === item.id ? updated(row) : row,
        );
        yield* countAgain();
      }),

      remove: flow(function* (id) {
        self.removed = {id, index: self.placeOf(id)};
        self.rows = self.rows.filter(row => row.id !== id);
        yield* countAgain();
      }),

      noteSeen(id) {
        self.seen_id = id;
      },

      /** The row of the image seen since the last call, or -1. */
      takeSeenIndex() {
        const index = self.indexOf(self.seen_id);
        self.seen_id = null;
        return index;
      },

      /** `neighboursOf`, after reading as many pages as it takes. */
      findNeighbours: flow(function* (id) {
        const mayFollow = () =>
          self.next && !self.problem && self.placeOf(id) >= 0;
        while (!self.neighboursOf(id).next && mayFollow()) {
          yield self.readNextPage();
        }
        return self.neighboursOf(id);
      }),
    };
  });

export default Listing;
