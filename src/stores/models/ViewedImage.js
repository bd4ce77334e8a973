import {flow, types} from 'mobx-state-tree';
import Photos from '../../api/pixels/Photos';
import {explain} from '../../utils/problem';

/** A stored image while the Viewer shows it: first its thumbnail, then itself. */
const ViewedImage = types
  .model('ViewedImage', {image: types.frozen()})
  .volatile(() => ({photo: null, failure: null}))
  .actions(self => {
    const loaded = [];
    let isClosed = false;
    let isLoadingInFull = false;
    const isOpen = () => !isClosed;

    function show(photo) {
      if (isClosed) {
        Photos.release(photo);
      } else {
        loaded.push(photo);
        self.photo = photo;
      }
    }

    return {
      open: flow(function* () {
        try {
          show(yield Photos.previewOf(self.image, isOpen));
        } catch {
          // The image is worth showing even without its thumbnail.
          yield self.loadInFull();
        }
      }),

      /** Decoding takes a while, so this waits until the thumbnail is on show. */
      loadInFull: flow(function* () {
        if (isLoadingInFull) {
          return;
        }
        isLoadingInFull = true;
        try {
          show(yield Photos.forViewing(self.image, isOpen));
        } catch (error) {
          self.failure = explain(error);
        }
      }),

      close() {
        isClosed = true;
        loaded.forEach(Photos.release);
      },
    };
  });

export default ViewedImage;
