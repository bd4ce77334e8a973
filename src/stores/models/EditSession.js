import {reaction} from 'mobx';
import {flow, types} from 'mobx-state-tree';
import Repository from '../../api/archive/Repository';
import Intake from '../../api/intake/Intake';
import Pixels from '../../api/pixels/Pixels';
import {rectOf} from '../../canvas/geometry/rect';
import {failureOf} from '../../utils/open_failure';
import Settings from '../Settings';
import ItemEdit from './ItemEdit';
import Encoding from './Encoding';
import Markup from './Markup';

/** An edit with an image: its pixels, its marks and its encoding. */
const EditSession = ItemEdit.named('EditSession')
  .props({
    markup: types.maybe(Markup),
    encoding: types.optional(Encoding, {}),
    /** It goes on from an edit whose marks a kill has cost. */
    has_lost_marks: false,
  })
  .volatile(() => ({
    /** The image's pixels in the background, and its `photo` for the canvas. */
    source: null,
    photo: null,
    cutTile: Pixels.cutTile,
    /** The `Viewing`, when an item is edited again from the Viewer. */
    viewer: null,
  }))
  .views(self => ({
    get has_marked_up() {
      return Boolean(self.markup?.has_changes);
    },
    get has_changes() {
      return self.draft.has_changes || self.has_marked_up;
    },
    /** Names the stored image while there are marks that it lacks. */
    get marked() {
      const isLacking = self.has_marked_up || self.has_lost_marks;
      return isLacking ? self.item?.image.thumbPath : undefined;
    },
    /** What a save would replace of the stored item: its image, and fields. */
    get replaced() {
      const {item, draft, encoding, has_marked_up} = self;
      const isReduced = item?.image.parts.length > 1 && !encoding.wants_parts;
      const image = has_marked_up || isReduced ? ['image'] : [];
      return item ? [...image, ...Object.keys(draft.typed)] : [];
    },
  }))
  .actions(self => {
    const {close} = self;
    const locate = () => Intake.prepare(self.original);

    return {
      /** Also how to try again after a failure. */
      open: flow(function* () {
        if (!self.enter('opening')) {
          return;
        }
        self.dispose();
        self.failure = null;
        self.source = self.item
          ? Pixels.openStored(self.item.image, Repository, {isForEditing: true})
          : Pixels.open(locate);
        const [{value: photo, reason}] = yield Promise.allSettled([
          self.source.ready,
        ]);
        if (photo && self.enter('open')) {
          self.photo = photo;
          self.markup = {
            bounds: rectOf(photo),
            viewpoint: {place: self.viewer?.viewpoint.place ?? null},
          };
        } else if (reason && self.enter('failed')) {
          self.failure = failureOf(reason);
        }
      }),

      comeFrom(viewer) {
        self.viewer = viewer;
      },

      /** The Viewer opens the new image at the same place. A copy is a new item. */
      handBack(item) {
        const isViewed = Boolean(self.viewer) && item.id === self.item.id;
        if (isViewed) {
          const {frame, viewpoint} = self.markup;
          const scale = item.image.width / frame.w;
          const {x, y, zoom} = viewpoint.place ?? {...frame, zoom: 1};
          self.viewer.returnTo(item, {
            x: (x - frame.x) * scale,
            y: (y - frame.y) * scale,
            zoom,
          });
        }
        return isViewed;
      },

      /** Freezes the markup, and starts the slow part of saving it. */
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
      encode({signal, asCopy}) {
        if (!self.source) {
          const quality = Settings.webpQuality;
          return Pixels.encodeFile(locate, {quality, signal});
        }
        self.prepareToSave();
        return self.encoding.finish(signal, asCopy);
      },

      close(outcome) {
        if (self.state === 'open') {
          self.viewer?.returnTo(self.item, self.markup.viewpoint.place);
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
