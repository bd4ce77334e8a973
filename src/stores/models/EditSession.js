import {flow, types} from 'mobx-state-tree';
import Repository from '../../api/archive/Repository';
import Intake from '../../api/intake/Intake';
import Pixels from '../../api/pixels/Pixels';
import {rectOf} from '../../canvas/geometry/rect';
import {partTitle} from '../../utils/item_rules';
import {failureOf} from '../../utils/open_failure';
import {Problem} from '../../utils/problem';
import ItemDraft from './ItemDraft';
import Markup from './Markup';
import Output from './Output';

/** One image on its way from a file to the archive. */
const EditSession = types
  .model('EditSession', {
    /** The imported file, for a new item. */
    original: types.frozen(null),
    /** The stored file, when an item is edited again. */
    stored_path: types.maybe(types.string),
    item: types.frozen(null),
    draft: ItemDraft,
    markup: types.maybe(Markup),
    output: types.optional(Output, {}),
  })
  .volatile(() => ({
    /** The image's pixels in the background, and its `photo` for the canvas. */
    source: null,
    photo: null,
    cutTile: Pixels.cutTile,
    /** Why it did not open: {message, isRetryable}. */
    failure: null,
    /** While parts are being saved: {done, total}. */
    progress: null,
    is_closed: false,
    place: null,
  }))
  .views(self => ({
    get has_changes() {
      const {draft, markup} = self;
      return (
        !draft.is_saved && (draft.has_changes || Boolean(markup?.has_changes))
      );
    },
    /** Every encode dulls the ink, so an unchanged image keeps its file. */
    get is_stored_as_it_is() {
      return Boolean(self.stored_path) && !self.markup.has_changes;
    },
    get part_count() {
      return self.output.part_count;
    },
  }))
  .actions(self => {
    const locate = () =>
      self.original
        ? Intake.prepare(self.original)
        : Repository.locateImage(self.stored_path);

    const interrupted = () =>
      new Problem('cancelled', 'The edit changed while it was being saved.');

    /** The encoding of the edit as it stands once its first image is ready. */
    async function settledEncoding(count) {
      const encoding = self.output.prepare();
      await encoding?.imageAt(0);
      if (self.is_closed || self.part_count !== count) {
        throw interrupted();
      }
      // A last stroke can still arrive from the canvas while this waits.
      const isSettled = encoding === self.output.prepare();
      return isSettled ? encoding : settledEncoding(count);
    }

    async function writeParts({title, ...values}) {
      const total = self.part_count;
      const titles = Array.from({length: total}, (_, index) =>
        partTitle(title, index, total),
      );
      self.setProgress({done: 0, total});
      try {
        const encoding = await settledEncoding(total);
        return await Repository.saveParts({...values, titles}, async done => {
          self.setProgress({done, total});
          const image = await encoding.imageAt(done);
          if (!image || self.is_closed) {
            throw interrupted();
          }
          return image;
        });
      } finally {
        self.setProgress(null);
      }
    }

    async function writeWhole(values) {
      const image = await (await settledEncoding(1))?.imageAt(0);
      return Repository.saveItem({...values, image});
    }

    return {
      /** Also how to try again after a failure. */
      open: flow(function* () {
        self.source?.close();
        self.source = Pixels.open(locate);
        self.failure = null;
        try {
          const photo = yield self.source.ready;
          if (photo) {
            self.photo = photo;
            self.markup = {bounds: rectOf(photo)};
          }
        } catch (error) {
          self.failure = failureOf(error);
        }
      }),

      /** Starts the slow part of saving, while the user fills in the form. */
      prepareToSave() {
        self.output.prepare();
      },

      save(options) {
        self.prepareToSave();
        const partCount = self.part_count;
        const write = partCount > 1 ? writeParts : writeWhole;
        return self.draft.save({
          ...options,
          partCount,
          write: values => write({...values, newId: self.original?.id}),
        });
      },

      setPlace(place) {
        self.place = place;
      },

      setProgress(progress) {
        self.progress = progress;
      },

      close() {
        self.is_closed = true;
        self.source?.close();
      },
    };
  });

export default EditSession;
