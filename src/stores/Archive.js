import {compareShallow} from 'mobx';
import {flow, types} from 'mobx-state-tree';
import {launchUrl} from '../api/Links';
import Repository from '../api/archive/Repository';
import {quoted} from '../utils/isolate';
import {explain} from '../utils/problem';
import Categories from './Categories';
import Listing, {PAGE_SIZE} from './models/Listing';
import Settings from './Settings';

export const SEARCH_DELAY_MS = 200;

/** If the archive cannot be asked, nothing is taken off the screen. */
const isFoundBy = async ({id}, search) =>
  !search || Repository.isFoundBy(id, search).catch(() => true);

/** Says why a changed item no longer belongs in a listing, or returns null. */
async function departureOf(item, listing) {
  if (!listing.isInCategory(item)) {
    return `Moved to ${Categories.fullName(item.categoryId)}`;
  }
  return (await isFoundBy(item, listing.query.search))
    ? null
    : `The search no longer finds ${quoted(item.title)}`;
}

/**
 * The filters, and the listing on show for them. What follows a change never
 * throws, since that change is stored whatever happens now.
 */
const Archive = types
  .model('Archive', {
    category_id: types.maybeNull(types.string),
    type: types.maybeNull(types.enumeration(['image', 'link'])),
    search: '',
    is_selecting: false,
    /** Rises after any item changes. */
    revision: 0,
  })
  .volatile(() => ({
    listing: null,
    /** The listing asked for last. The one on show stays until it has its rows. */
    requested: null,
    search_timer: null,
    tree_problem: null,
    /** `{text}`, a brief line on where items went. It is new each time. */
    announcement: null,
  }))
  .views(self => ({
    get query() {
      const {category_id: categoryId, type, search} = self;
      return {categoryId, type, search: search.trim(), sort: Settings.sort};
    },

    get rows() {
      return self.listing.rows;
    },

    neighboursOf: id => self.listing.neighboursOf(id),

    get problem() {
      return self.tree_problem ?? self.listing.problem;
    },
  }))
  .actions(self => {
    function* readListing({key, length = 0, openAt, unchanged} = {}) {
      clearTimeout(self.search_timer);
      const listing = Listing.create({query: self.query, key});
      self.requested = listing;
      yield listing.readFirst(Math.max(PAGE_SIZE, length), unchanged);
      if (openAt) {
        listing.openAt(openAt);
      }
      if (listing === self.requested) {
        self.listing = listing;
      }
    }

    /** Reading as much as is on show keeps the scroll position. */
    function* readListingAgain(unchanged) {
      const {query, key, rows} = self.listing;
      const isSame = compareShallow(query, self.query);
      yield* readListing(isSame ? {key, length: rows.length, unchanged} : {});
    }

    function* noteChange() {
      self.revision++;
      self.announcement = null;
      const viewedPath = Categories.pathTo(self.category_id);
      try {
        yield Categories.load();
        self.tree_problem = null;
      } catch (error) {
        self.tree_problem = explain(error);
      }
      if (!Categories.find(self.category_id)) {
        const remaining = viewedPath.filter(({id}) => Categories.find(id));
        self.category_id = remaining.pop()?.id ?? null;
      }
    }

    return {
      /** Starts the list over, with any of `category_id`, `type` and `search`. */
      show: flow(function* (filters) {
        Object.assign(self, filters);
        yield* readListing();
      }),

      showCategory: id => self.show({category_id: id, type: null, search: ''}),

      setSelecting(isSelecting) {
        self.is_selecting = isSelecting;
      },

      searchEverywhere: () => self.show({category_id: null, type: null}),

      typeSearch(text) {
        self.search = text;
        clearTimeout(self.search_timer);
        if (!compareShallow(self.query, self.requested.query)) {
          self.search_timer = setTimeout(self.show, SEARCH_DELAY_MS);
        }
      },

      sortBy: sort => Promise.all([Settings.change({sort}), self.show()]),

      readNextPage: () => self.listing.readNextPage(),

      /** After categories, or many items, changed. */
      refresh: flow(function* () {
        yield* noteChange();
        yield* readListingAgain();
      }),

      /** After a restore, when any filter would hide some of what came. */
      showAll: flow(function* () {
        yield* noteChange();
        yield self.showCategory(null);
      }),

      /** Shows a saved item in its category, without filters that hide it. */
      reveal: flow(function* (item) {
        self.category_id = item.categoryId;
        if (self.type !== item.type) {
          self.type = null;
        }
        if (!(yield isFoundBy(item, self.search))) {
          self.search = '';
        }
        // In turn, the list would wait for the screen to draw the new counts.
        yield Promise.all([
          flow(noteChange)(),
          flow(readListing)({openAt: item}),
        ]);
      }),

      itemChanged: flow(function* (item) {
        yield* noteChange();
        const {listing} = self;
        const departure = yield departureOf(item, listing);
        if (listing.placeOf(item.id) >= 0 && departure) {
          self.announce(departure);
          yield listing.remove(item.id);
        } else if (listing.indexOf(item.id) >= 0) {
          yield listing.update(item);
        } else {
          yield* readListingAgain();
        }
      }),

      /** Its row gains the words in its image, or the search gains its row. */
      wordsRead: flow(function* (item) {
        const {listing} = self;
        const {search} = listing.query;
        if (listing.indexOf(item.id) >= 0) {
          yield listing.update(item);
        } else if (search && (yield isFoundBy(item, search))) {
          yield* readListingAgain(self.rows);
        }
      }),

      announce(text) {
        self.announcement = text && {text};
      },

      deleteItem: flow(function* (id) {
        yield Repository.deleteItem(id);
        yield* noteChange();
        yield self.listing.remove(id);
      }),

      findItem: id => Repository.getItem(id),
      openImageUri: path => Repository.openImageUri(path),
      findNeighbours: id => self.listing.findNeighbours(id),
      noteSeen: id => self.listing.noteSeen(id),

      /** Only the stored address counts as this link having been opened. */
      openLink: flow(function* ({id, link}, url = link.url) {
        yield launchUrl(url);
        if (url === link.url) {
          // The page is open, whether or not that can be recorded.
          yield Repository.noteOpened(id).catch(() => {});
          self.revision++;
        }
      }),
    };
  });

export default Archive.create();
