import {getParent, types} from 'mobx-state-tree';
import {partCountOf, savedSize} from '../../canvas/output_size';
import {explain} from '../../utils/problem';
import Settings from '../Settings';

// Parts are encoded while the user types, until their files come to this much.
const AHEAD_BYTES = 8e6;

/** What an edit will be saved as. Its slow work starts as the Save sheet opens. */
const Output = types
  .model('Output', {wants_parts: true})
  .volatile(() => ({
    /** A small picture's {uri}, the `frame` it shows and its `parts`; or {failure}. */
    preview: null,
  }))
  .views(self => ({
    get frame() {
      return getParent(self).markup.frame;
    },
    /** The size as one image. */
    get size() {
      return savedSize(self.frame);
    },
    /** How many parts there would be: 1 for all but a long page. */
    get parts_on_offer() {
      return partCountOf(self.frame);
    },
    get part_count() {
      return self.wants_parts ? self.parts_on_offer : 1;
    },
  }))
  .actions(self => {
    const session = () => getParent(self);
    let survey = null;
    let job = null;

    function editNow() {
      const {strokes, crop, frame} = session().markup;
      const [count, quality] = [self.part_count, Settings.webpQuality];
      return {strokes, crop, frame, count, quality};
    }

    const looksSame = (a, b) => a?.strokes === b.strokes && a.crop === b.crop;

    const isUpToDate = (edit, now = editNow()) =>
      looksSame(edit, now) &&
      edit.count === now.count &&
      edit.quality === now.quality;

    function startSurvey(edit) {
      const {strokes, frame} = edit;
      const started = {...edit};
      const isLatest = () => survey === started;
      self.preview = null;
      started.result = session().source.survey({strokes, frame}, isLatest);
      started.result.then(
        found => found && isLatest() && self.setPreview({...found, frame}),
        error => {
          if (isLatest()) {
            survey = null;
            self.setPreview({failure: explain(error)});
          }
        },
      );
      return started;
    }

    function startEncoding(edit) {
      const {strokes, frame, count, quality} = edit;
      const surveyed = survey.result;
      const ahead = [];
      const started = {
        ...edit,
        imageAt: index => ahead[index] ?? encode(index),
      };
      const isLatest = () => job === started;

      async function encode(index) {
        try {
          const part = count > 1 ? (await surveyed)?.parts[index] : frame;
          const input = {strokes, frame: part, quality};
          return await session().source.encode(input, isLatest);
        } catch (error) {
          // Save reports the failure, and then the next try starts afresh.
          job = isLatest() ? null : job;
          throw error;
        }
      }

      async function workAhead() {
        for (let held = 0; ahead.length < count && held < AHEAD_BYTES;) {
          ahead.push(encode(ahead.length));
          held += (await ahead.at(-1))?.bytes.length ?? Infinity;
        }
      }

      workAhead().catch(() => {});
      return started;
    }

    return {
      /** Brings the work into line with the edit. Gives the encoding, if one is needed. */
      prepare() {
        session().markup.finishTool();
        const edit = editNow();
        if (!looksSame(survey, edit)) {
          survey = startSurvey(edit);
        }
        if (session().is_stored_as_it_is) {
          job = null;
        } else if (!isUpToDate(job, edit)) {
          job = startEncoding(edit);
        }
        return job;
      },

      chooseParts(wantsParts) {
        self.wants_parts = wantsParts;
        self.prepare();
      },

      setPreview(preview) {
        self.preview = preview;
      },
    };
  });

export default Output;
