import {flow, types} from 'mobx-state-tree';
import Repository from '../../api/archive/Repository';
import Pixels from '../../api/pixels/Pixels';
import {failureOf} from '../../utils/open_failure';

/** A stored image in the Viewer: its thumbnail, and once asked for, itself. */
const ViewedImage = types
  .model('ViewedImage', {
    image: types.frozen(),
    /** The boxes around the words in it that a search found. */
    found: types.frozen([]),
  })
  .volatile(({image: {width, height}}) => ({
    blank: {width, height, overview: null},
    opening: {width, height, overview: null, isOpening: true},
    thumbnail: null,
    thumbnail_source: null,
    full: null,
    source: null,
    /** {kind, message, isRetryable}, if no part of the image opened. */
    failure: null,
  }))
  .views(self => ({
    get photo() {
      return self.failure
        ? self.blank
        : (self.full ?? self.thumbnail ?? self.opening);
    },
  }))
  .actions(self => ({
    openThumbnail: flow(function* () {
      self.thumbnail_source = Pixels.openSmall(self.image, Repository);
      // The image is worth showing even without its thumbnail.
      self.thumbnail = yield self.thumbnail_source.ready.catch(() => null);
    }),

    /** Also how to try again. */
    openInFull: flow(function* () {
      if (self.source) {
        return;
      }
      self.source = Pixels.openStored(self.image, Repository);
      self.failure = null;
      try {
        self.full = (yield self.source.ready) ?? self.full;
      } catch (error) {
        self.failure = failureOf(error);
        self.stopOpening();
      }
    }),

    /** So that swiping on does not wait for images that were only passed. */
    stopOpening() {
      if (!self.full) {
        self.source?.close();
        self.source = null;
      }
    },

    close() {
      self.thumbnail_source.close();
      self.source?.close();
    },
  }));

export default ViewedImage;
