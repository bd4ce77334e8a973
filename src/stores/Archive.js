import {flow, types} from 'mobx-state-tree';
import {launchUrl} from '../api/Links';
import Repository from '../api/archive/Repository';
import {isFoundBy} from '../api/archive/matching';
import {explain} from '../utils/problem';
import Categories from './Categories';
import Settings from './Settings';

export const PAGE_SIZE = 50;
export const SEARCH_DELAY_MS = 200;

/** The filters, and the pages of items read for them so far. */
const Archive = types
  .model('Archive', {
    category_id: types.maybeNull(types.string),
    type: types.maybeNull(types.enumeration(['image', 'link'])),
    search: '',
    /** Rises after any item changes. */
    revision: 0,
  })
  .volatile(() => ({
    /**
     * `{view, query, items, next, saved}`: plain data, replaced whole. `view`
     * changes when the list starts over, and `saved` is the item to show first.
     */
    listing: null,
    problem: null,
  }))
  .views(self => ({
    get query() {
      const {category_id: categoryId, type, search} = self;
      return {categoryId, type, search: search.trim(), sort: Settings.sort};
    },

    /** A saved item that sorts beyond the pages read leads the list instead. */
    get pinned() {
      const {saved, items} = self.listing ?? {};
      return saved && !items.some(({id}) => id === saved.id) ? saved : null;
    },

    get rows() {
      const items = self.listing?.items ?? [];
      return self.pinned ? [self.pinned, ...items] : items;
    },

    /** Where the list opens after a save, if not at its top. */
    get saved_index() {
      const index = self.rows.findIndex(
        ({id}) => id === self.listing.saved?.id,
      );
      return index > 0 ? index : undefined;
    },

    findItem: id => Repository.getItem(id),
    openImageUri: path => Repository.openImageUri(path),
  }))
  .actions(self => {
    let view = 0;
    let latestRead = 0;
    let pagedListing = null;
    let searchTimer;

    function* readListing(saved) {
      clearTimeout(searchTimer);
      const read = ++latestRead;
      const asked = {view, query: self.query, saved};
      // Reading as much as is on show keeps the scroll position.
      const onShow =
        self.listing?.view === view ? self.listing.items.length : 0;
      const limit = Math.max(PAGE_SIZE, onShow);
      try {
        const page = yield Repository.listItems({...asked.query, limit});
        if (read === latestRead) {
          self.listing = Object.freeze({...asked, ...page});
          self.problem = null;
        }
      } catch (error) {
        if (read === latestRead) {
          self.problem = explain(error);
        }
      }
    }

    // Never throws: the change that led here is stored, whatever happens now.
    function* readAfterChange(saved) {
      self.revision++;
      const viewedPath = Categories.pathTo(self.category_id);
      try {
        yield Categories.load();
      } catch (error) {
        self.problem = explain(error);
        return;
      }
      if (self.category_id && !Categories.find(self.category_id)) {
        const remaining = viewedPath.filter(({id}) => Categories.find(id));
        self.category_id = remaining.pop()?.id ?? null;
        view++;
      }
      yield* readListing(saved);
    }

    return {
      /** Starts the list over, with any of `category_id`, `type` and `search`. */
      show: flow(function* (filters) {
        Object.assign(self, filters);
        view++;
        yield* readListing();
      }),

      clearFilters: () =>
        self.show({category_id: null, type: null, search: ''}),

      typeSearch(text) {
        self.search = text;
        clearTimeout(searchTimer);
        searchTimer = setTimeout(self.show, SEARCH_DELAY_MS);
      },

      sortBy: sort => Promise.all([Settings.change({sort}), self.show()]),

      readNextPage: flow(function* () {
        const {listing} = self;
        if (!listing?.next || listing === pagedListing) {
          return;
        }
        pagedListing = listing;
        try {
          const {items, next} = yield Repository.listItems({
            ...listing.query,
            after: listing.next,
            limit: PAGE_SIZE,
          });
          if (self.listing === listing) {
            self.listing = Object.freeze({
              ...listing,
              items: listing.items.concat(items),
              next,
            });
          }
        } catch (error) {
          self.problem = explain(error);
        }
      }),

      /** Reads again what is on show, after items or categories changed. */
      refresh: flow(function* () {
        yield* readAfterChange();
      }),

      /** Shows a saved item in its category, without filters that hide it. */
      reveal: flow(function* (item) {
        self.category_id = item.categoryId;
        if (self.type !== item.type) {
          self.type = null;
        }
        if (!isFoundBy(item, self.search)) {
          self.search = '';
        }
        view++;
        yield* readAfterChange(item);
      }),

      openLink: flow(function* (item) {
        yield launchUrl(item.link.url);
        yield Repository.markOpened(item.id);
        self.revision++;
      }),

      deleteItem: flow(function* (id) {
        yield Repository.deleteItem(id);
        yield* readAfterChange();
      }),
    };
  });

export default Archive.create();
