import {getParent, types} from 'mobx-state-tree';
import {partCountOf, savedSize} from '../../canvas/output/sizes';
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

    function planNow() {
      const {edit, strokes, frame} = session().markup;
      const [count, quality] = [self.part_count, Settings.webpQuality];
      return {edit, strokes, frame, count, quality};
    }

    // Each stroke, erase, crop, undo and redo makes a new `edit`.
    const isUpToDate = (started, plan) =>
      ['edit', 'count', 'quality'].every(key => started?.[key] === plan[key]);

    function startSurvey({edit, strokes, frame}) {
      const started = {edit};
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

    function startEncoding(plan) {
      const {strokes, frame, count, quality} = plan;
      const surveyed = survey.result;
      const ahead = [];
      const started = {
        ...plan,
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
        const plan = planNow();
        if (survey?.edit !== plan.edit) {
          survey = startSurvey(plan);
        }
        if (session().is_stored_as_it_is) {
          job = null;
        } else if (!isUpToDate(job, plan)) {
          job = startEncoding(plan);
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
