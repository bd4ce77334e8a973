import {reaction} from 'mobx';
import {flow, types} from 'mobx-state-tree';
import Repository from '../../api/archive/Repository';
import Intake from '../../api/intake/Intake';
import Pixels from '../../api/pixels/Pixels';
import {rectOf} from '../../canvas/geometry/rect';
import {failureOf} from '../../utils/open_failure';
import Settings from '../Settings';
import Edit from './Edit';
import Encoding from './Encoding';
import Markup from './Markup';

/** An edit with an image: its pixels, its marks and its encoding. */
const EditSession = Edit.named('EditSession')
  .props({
    markup: types.maybe(Markup),
    encoding: types.optional(Encoding, {}),
  })
  .volatile(() => ({
    /** The image's pixels in the background, and its `photo` for the canvas. */
    source: null,
    photo: null,
    cutTile: Pixels.cutTile,
    /** The Viewer's `Viewpoint`, when an item is edited again from it. */
    viewer: null,
  }))
  .views(self => ({
    get has_marked_up() {
      return Boolean(self.markup?.has_changes);
    },
    get has_changes() {
      return self.draft.has_changes || self.has_marked_up;
    },
    /** An unchanged image keeps its files, since every encode dulls the ink. */
    get replaces_image() {
      const {item, encoding} = self;
      const isReduced = item?.image.parts.length > 1 && !encoding.wants_parts;
      return Boolean(item) && (self.has_marked_up || isReduced);
    },
  }))
  .actions(self => {
    const {close} = self;
    const locate = () => Intake.prepare(self.original);

    return {
      /** Also how to try again after a failure. */
      open: flow(function* () {
        self.dispose();
        self.state = 'opening';
        self.failure = null;
        self.source = self.item
          ? Pixels.openStored(self.item.image, Repository, {isForEditing: true})
          : Pixels.open(locate);
        const [{value: photo, reason}] = yield Promise.allSettled([
          self.source.ready,
        ]);
        if (self.state !== 'opening') {
          return;
        }
        if (photo) {
          self.photo = photo;
          self.markup = {
            bounds: rectOf(photo),
            viewpoint: {place: self.viewer?.place ?? null},
          };
          self.state = 'open';
        } else if (reason) {
          self.failure = failureOf(reason);
          self.state = 'failed';
        }
      }),

      comeFrom(viewer) {
        self.viewer = viewer;
      },

      /** Freezes the edit, and starts the slow part of saving it. */
      prepareToSave() {
        self.encoding.start(self.source, self.markup);
      },

      /** Works ahead while the Save sheet shows. Returns how to stop. */
      encodeAhead() {
        // A finger can still be drawing as the sheet opens.
        const stop = reaction(() => self.markup.history, self.prepareToSave, {
          fireImmediately: true,
        });
        return () => {
          stop();
          self.encoding.stop();
        };
      },

      /** An image that is still waiting is saved as it is. */
      encode(signal) {
        if (!self.source) {
          const quality = Settings.webpQuality;
          return Pixels.encodeFile(locate, {quality, signal});
        }
        self.prepareToSave();
        return self.encoding.finish(signal);
      },

      close(outcome) {
        if (self.state === 'open') {
          self.viewer?.goTo(self.markup.viewpoint.place);
        }
        close(outcome);
      },

      dispose() {
        self.encoding.stop();
        self.source?.close();
      },
    };
  });

export default EditSession;
