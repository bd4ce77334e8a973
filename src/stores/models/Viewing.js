import {observable} from 'mobx';
import {flow, types} from 'mobx-state-tree';
import {launchUrl} from '../../api/Links';
import Pixels from '../../api/pixels/Pixels';
import {centreOf} from '../../canvas/geometry/rect';
import {matchedBoxesOf} from '../../utils/picture_words';
import {createQueue} from '../../utils/queue';
import Archive from '../Archive';
import ViewedImage from './ViewedImage';
import Viewpoint from './Viewpoint';

// Editing an item again gives it a new thumbnail, and so makes it another page.
const pageIdOf = item => item?.image.thumbPath;

/** A visit to the Viewer: the item on show, and the images on each side of it. */
const Viewing = types
  .model('Viewing', {
    item_id: types.string,
    viewpoint: types.optional(Viewpoint, {}),
    /** How many swipes have been followed, so that the canvas can tell old news. */
    swipes: 0,
    has_bars: true,
    is_note_open: false,
  })
  .volatile(() => ({
    /** Null before the first is read, and once the Viewer has closed. */
    item: null,
    beside: {},
    /** Where each image that an edit has made opens, by its page's id. */
    first_places: new Map(),
    cutTile: Pixels.cutTile,
    images: observable.map({}, {deep: false}),
  }))
  .views(self => ({
    get viewed() {
      return self.images.get(pageIdOf(self.item));
    },
    get items_in_reach() {
      const {previous, next} = self.beside;
      return [previous, self.item, next].filter(Boolean);
    },
    /** What the canvas shows. `bars` is how much of it the bars cover. */
    pages: bars => ({
      id: pageIdOf(self.item),
      swipes: self.swipes,
      list: self.items_in_reach.map(pageIdOf).map(id => {
        const {photo, found} = self.images.get(id);
        const place =
          self.first_places.get(id) ?? (found[0] && centreOf(found[0]));
        return {id, photo, place, found, bars};
      }),
    }),
  }))
  .actions(self => {
    // Each move starts from where the last one ended, however slow the list is.
    const inTurn = createQueue();

    function openThumbnails(beside) {
      self.beside = beside;
      for (const item of [self.item, beside.next, beside.previous]) {
        if (item && !self.images.has(pageIdOf(item))) {
          const found = matchedBoxesOf(item, Archive.query.search);
          const viewed = ViewedImage.create({image: item.image, found});
          self.images.set(pageIdOf(item), viewed);
          viewed.openThumbnail();
        }
      }
    }

    /** Resolves to whether `choose({previous, next})` gave an image to go to. */
    const move = (choose, swipes = 0) =>
      inTurn(async () => {
        const item = choose(await Archive.findNeighbours(self.item_id));
        self.arriveAt(item, swipes);
        return Boolean(item);
      });

    return {
      /** Takes the item that `item_id` names, whenever it has been read. */
      show: flow(function* (item) {
        if (item.id !== self.item_id) {
          return;
        }
        self.item = item;
        openThumbnails(Archive.neighboursOf(item.id));
        // Images are decoded one at a time, so the thumbnails go first.
        const [beside] = yield Promise.all([
          Archive.findNeighbours(item.id),
          Promise.allSettled(
            Array.from(
              self.images.values(),
              each => each.thumbnail_source.ready,
            ),
          ),
        ]);
        if (item === self.item) {
          openThumbnails(beside);
          if (!self.viewed.failure) {
            self.viewed.openInFull();
          }
        }
      }),

      arriveAt(item, swipes) {
        self.swipes += swipes;
        if (item && self.item) {
          self.viewed.stopOpening();
          self.item_id = item.id;
          self.is_note_open = false;
          Archive.noteSeen(item.id);
          self.show(item);
        }
      },

      /** After Edit again. Call it before an `item` with a new image is shown. */
      returnTo(item, place) {
        if (pageIdOf(item) === pageIdOf(self.item)) {
          self.viewpoint.goTo(place);
        } else {
          self.first_places.set(pageIdOf(item), place);
        }
      },

      /** `side` is 'previous' or 'next'. */
      goTo: side => move(beside => beside[side]),

      /** Resolves to whether any image is left to show. */
      leaveDeleted: () => move(({next, previous}) => next ?? previous),

      /** Takes in a tap or a swipe from the canvas. */
      accept({swipedTo}) {
        if (swipedTo) {
          move(beside => beside[swipedTo], 1);
        } else {
          self.has_bars = self.is_note_open || !self.has_bars;
          self.is_note_open = false;
        }
      },

      toggleNote() {
        self.is_note_open = !self.is_note_open;
      },

      openAddress: launchUrl,

      /** Frees the images that are out of reach, and not among the canvas's pages. */
      releasePassed(pages = []) {
        const kept = [
          ...self.items_in_reach.map(pageIdOf),
          ...pages.map(({id}) => id),
        ];
        for (const [id, viewed] of Array.from(self.images)) {
          if (!kept.includes(id)) {
            viewed.close();
            self.images.delete(id);
          }
        }
      },

      close() {
        self.item = null;
        self.beside = {};
        self.releasePassed();
      },
    };
  });

export default Viewing;
