import {flow, types} from 'mobx-state-tree';
import Encoder from '../../api/pixels/Encoder';
import Intake from '../../api/intake/Intake';
import Originals from '../../api/intake/Originals';
import Photos from '../../api/pixels/Photos';
import Repository from '../../api/archive/Repository';
import {flatten} from '../../canvas/flatten';
import {savedSize} from '../../canvas/output_size';
import {rectOf} from '../../canvas/rect';
import {explain} from '../../utils/problem';
import Settings from '../Settings';
import ItemDraft from './ItemDraft';
import Markup from './Markup';

// Shrunk below this, small text in the saved image is hard to read.
const MUCH_REDUCED = 0.5;

/** One image on its way from a file to the archive. */
const EditSession = types
  .model('EditSession', {
    /** The imported file, for a new item. */
    original: types.frozen(null),
    /** The stored file, when an item is edited again. */
    stored_path: types.maybe(types.string),
    draft: ItemDraft,
    markup: types.maybe(Markup),
  })
  .volatile(() => ({photo: null, failure: null, is_closed: false}))
  .views(self => ({
    get has_changes() {
      const {draft, markup} = self;
      return (
        !draft.is_saved && (draft.has_changes || Boolean(markup?.has_changes))
      );
    },
    get output() {
      const {width, height, scale} = savedSize(self.markup.frame);
      return {width, height, is_much_reduced: scale < MUCH_REDUCED};
    },
  }))
  .actions(self => {
    const isOpen = () => !self.is_closed;
    let job = null;

    const isUpToDate = ({strokes, crop, quality}) =>
      strokes === self.markup.strokes &&
      crop === self.markup.crop &&
      quality === Settings.webpQuality;

    function startEncoding() {
      const {strokes, crop, frame} = self.markup;
      const started = {strokes, crop, quality: Settings.webpQuality};
      started.result = Encoder.encode(
        () => flatten(self.photo, strokes, frame),
        started.quality,
        () => isOpen() && job === started,
      );
      // Save reports the failure, and then the next try starts afresh.
      started.result.catch(() => {
        job = job === started ? null : job;
      });
      return started;
    }

    /** The encoded image to come, or nothing if the stored one will do. */
    function encodeLatest() {
      self.markup.leaveCrop();
      if (self.stored_path && !self.markup.has_changes) {
        return undefined;
      }
      if (!job || !isUpToDate(job)) {
        job = startEncoding();
      }
      return job.result;
    }

    async function finishEncoding() {
      const result = encodeLatest();
      const image = await result;
      if (!isOpen()) {
        throw new Error('the edit was closed');
      }
      // A last stroke can still arrive from the canvas while this waits.
      return result === encodeLatest() ? image : finishEncoding();
    }

    return {
      open: flow(function* () {
        try {
          const bytes = yield self.original
            ? Intake.read(self.original)
            : Repository.readImage(self.stored_path);
          const photo = yield Photos.forEditing(bytes, isOpen);
          if (!isOpen()) {
            Photos.release(photo);
            return;
          }
          self.photo = photo;
          self.markup = {bounds: rectOf(photo)};
          Encoder.warmUp();
        } catch (error) {
          self.failure = explain(error);
        }
      }),

      /** Starts the slow part of saving, while the user fills in the form. */
      prepareToSave() {
        encodeLatest();
      },

      save: options => self.draft.save({...options, getImage: finishEncoding}),

      close() {
        self.is_closed = true;
        if (self.photo) {
          Photos.release(self.photo);
        }
        if (self.original) {
          Originals.discard(self.original);
        }
      },
    };
  });

export default EditSession;
