import {flow, types} from 'mobx-state-tree';
import Repository from '../../api/archive/Repository';
import Pixels from '../../api/pixels/Pixels';
import {failureOf} from '../../utils/open_failure';

/** A stored image in the Viewer: its thumbnail, and once asked for, itself. */
const ViewedImage = types
  .model('ViewedImage', {image: types.frozen()})
  .volatile(({image: {width, height}}) => ({
    blank: {width, height, overview: null},
    thumbnail: null,
    full: null,
    /** {kind, message, isRetryable}, if no part of the image opened. */
    failure: null,
  }))
  .views(self => ({
    get photo() {
      return (!self.failure && (self.full ?? self.thumbnail)) || self.blank;
    },
  }))
  .actions(self => {
    let thumbnailSource = null;
    let source = null;

    return {
      openThumbnail: flow(function* () {
        thumbnailSource = Pixels.openSmall(self.image, Repository);
        // The image is worth showing even without its thumbnail.
        self.thumbnail = yield thumbnailSource.ready.catch(() => null);
      }),

      /** Also how to try again. */
      openInFull: flow(function* () {
        if (source) {
          return;
        }
        source = Pixels.openStored(self.image, Repository);
        self.failure = null;
        try {
          self.full = (yield source.ready) ?? self.full;
        } catch (error) {
          self.failure = failureOf(error);
          self.stopOpening();
        }
      }),

      /** So that swiping on does not wait for images that were only passed. */
      stopOpening() {
        if (!self.full) {
          source?.close();
          source = null;
        }
      },

      close() {
        thumbnailSource.close();
        source?.close();
      },
    };
  });

export default ViewedImage;
