import {observable} from 'mobx';
import {flow, types} from 'mobx-state-tree';
import Pixels from '../../api/pixels/Pixels';
import {rectOf} from '../../canvas/geometry/rect';
import Archive from '../Archive';
import ViewedImage from './ViewedImage';

const OPPOSITE = {previous: 'next', next: 'previous'};

// Editing an item again gives it a new file, and so makes it another page.
const pageIdOf = item => item?.image.filePath;

/** A visit to the Viewer: the item on show, and the images on each side of it. */
const Viewing = types
  .model('Viewing', {
    item_id: types.string,
    /** How many pages the canvas has turned, so that it can tell old news. */
    turns: 0,
    has_bars: true,
    is_note_open: false,
  })
  .volatile(() => ({
    item: null,
    beside: {},
    cutTile: Pixels.cutTile,
    images: observable.map({}, {deep: false}),
  }))
  .views(self => ({
    get viewed() {
      return self.images.get(pageIdOf(self.item));
    },
    /** What the canvas shows. A neighbour joins once it has a picture. */
    get setup() {
      function pageAt(side) {
        const id = pageIdOf(self.beside[side]);
        const photo = self.images.get(id)?.photo;
        return photo ? {id, photo} : null;
      }
      return {
        frame: rectOf(self.item.image),
        tool: null,
        pages: {
          id: pageIdOf(self.item),
          previous: pageAt('previous'),
          next: pageAt('next'),
          turns: self.turns,
        },
      };
    },
  }))
  .actions(self => {
    let openTimer;

    const itemsInReach = () =>
      [self.item, self.beside.next, self.beside.previous].filter(Boolean);

    function openThumbnails() {
      for (const item of itemsInReach()) {
        if (!self.images.has(pageIdOf(item))) {
          const viewed = ViewedImage.create({image: item.image});
          self.images.set(pageIdOf(item), viewed);
          viewed.openThumbnail();
        }
      }
    }

    function turnTo(side) {
      const {item, beside, viewed} = self;
      viewed.stopOpening();
      self.item_id = beside[side].id;
      self.beside = {[OPPOSITE[side]]: item};
      self.is_note_open = false;
      Archive.noteSeen(self.item_id);
      self.show(beside[side]);
    }

    return {
      /** Takes the item that `item_id` names, whenever it has been read. */
      show: flow(function* (item) {
        if (item.id !== self.item_id) {
          return;
        }
        self.item = item;
        openThumbnails();
        // Images are decoded in turn, and the neighbours' thumbnails go first.
        clearTimeout(openTimer);
        if (!self.viewed.failure) {
          openTimer = setTimeout(self.viewed.openInFull, 0);
        }
        const beside = yield Archive.findNeighbours(item.id);
        if (item === self.item) {
          self.beside = beside;
          openThumbnails();
        }
      }),

      turn(side) {
        if (self.beside[side]) {
          turnTo(side);
        }
      },

      /** Takes in a tap or a swipe from the canvas. */
      accept({tap, turnedTo}) {
        if (tap) {
          self.has_bars = self.is_note_open || !self.has_bars;
          self.is_note_open = false;
        } else {
          self.turns++;
          self.turn(
            Object.keys(OPPOSITE).find(
              side => pageIdOf(self.beside[side]) === turnedTo,
            ),
          );
        }
      },

      toggleNote() {
        self.is_note_open = !self.is_note_open;
      },

      /** Frees the images out of reach. Call it once the canvas has the setup. */
      releasePassed() {
        const inReach = itemsInReach().map(pageIdOf);
        for (const [id, viewed] of Array.from(self.images)) {
          if (!inReach.includes(id)) {
            viewed.close();
            self.images.delete(id);
          }
        }
      },

      close() {
        clearTimeout(openTimer);
        self.item = null;
        self.beside = {};
        self.releasePassed();
      },
    };
  });

export default Viewing;
