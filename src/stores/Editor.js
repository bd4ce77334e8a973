import {reaction, when} from 'mobx';
import {flow, types} from 'mobx-state-tree';
import Intake from '../api/intake/Intake';
import {explain} from '../utils/problem';
import {notBroughtIn, notSaved} from '../utils/unsaved_words';
import Archive from './Archive';
import BatchSave from './models/BatchSave';
import {startingCategory} from './models/draft_snapshot';
import EditQueue, {createEdit} from './models/EditQueue';
import Offer from './models/Offer';

/** Every edit, whether shown, waiting or offered. Navigation follows `shown`. */
export default types
  .model('Editor', {
    queue: types.optional(EditQueue, {}),
    offer: types.optional(Offer, {}),
    is_restored: false,
  })
  .volatile(() => ({
    /** The edits that have a screen, the lowest first. */
    shown: [],
    /** "Save the rest", while it runs. */
    batch: null,
    /** What the user has yet to be told, as `{title, message, kind}`. */
    notices: [],
  }))
  .views(self => ({
    /** The edit of the image that is shown. */
    get session() {
      return self.shown.find(({form}) => form === 'image') ?? null;
    },

    /** A waiting edit opens over no form but Details that are only being read. */
    get can_open_next() {
      const isFree = self.shown.every(
        ({form, state, has_changes}) =>
          form === 'details' && state === 'open' && !has_changes,
      );
      return isFree && !self.batch && self.queue.waiting.length > 0;
    },

    /** Where a new image stands among several, and those behind it. */
    get position() {
      const {done_count, waiting_images: rest} = self.queue;
      const number = done_count + 1;
      const total = number + rest.length;
      return self.session?.original && total > 1 ? {number, total, rest} : null;
    },
  }))
  .actions(self => {
    function show(edit) {
      self.shown = [...self.shown, edit];
      edit.open();
    }

    function tell(...notices) {
      self.notices = [...self.notices, ...notices];
    }

    return {
      /** Finds what a kill left, and takes in shares. Returns how to stop. */
      listen() {
        if (!self.is_restored) {
          self.restore();
        }
        const stops = [
          Intake.listen(self.receive),
          reaction(() => Archive.revision, self.offer.refresh),
        ];
        return () => stops.forEach(stop => stop());
      },

      restore: flow(function* () {
        self.is_restored = true;
        try {
          tell(...notBroughtIn(yield self.offer.restore()));
        } catch (error) {
          const title = 'Unsaved work could not be read';
          tell({title, message: explain(error)});
        }
      }),

      receive: flow(function* (sources) {
        if (sources.length > 0) {
          const records = yield Intake.receive(sources, startingCategory());
          self.queue.add(records.filter(({problem}) => !problem));
          tell(...notBroughtIn(records.filter(({problem}) => problem)));
        }
      }),

      importImage: flow(function* () {
        try {
          yield self.receive(yield Intake.pick());
        } catch (error) {
          const title = 'The picker did not open';
          tell({title, message: explain(error), kind: error.kind});
        }
      }),

      takeNotice() {
        const [first, ...others] = self.notices;
        self.notices = others;
        return first;
      },

      resume: () => self.queue.add(self.offer.takeAll()),

      openNext: () => show(self.queue.waiting[0]),

      addLink() {
        if (self.shown.length === 0) {
          show(createEdit({form: 'link'}));
        }
      },

      showDetails(item, focus) {
        if (!self.session && self.shown.at(-1)?.item?.id !== item.id) {
          show(createEdit({form: 'details', item, focus}));
        }
      },

      editAgain(item, viewer) {
        if (self.shown.length === 0) {
          show(createEdit({form: 'image', item}));
          self.session.comeFrom(viewer);
        }
      },

      /** Saves the open image, and then those behind it as they are. */
      saveWithRest: flow(function* () {
        const {session, position} = self;
        const item = yield session.save();
        if (item) {
          self.batch = BatchSave.create();
          self.batch.fileBeside(session, position.number, position.rest);
          // Only then are its pixels freed, and two images may not fit in memory.
          yield when(() => !self.shown.includes(session));
          tell(...notSaved(yield self.batch.run()));
          self.batch.edits
            .filter(({outcome}) => outcome)
            .forEach(self.queue.remove);
          self.batch = null;
        }
        return item;
      }),

      /** Its screen has gone. What was neither saved nor discarded is offered. */
      release(edit) {
        edit.close('put off');
        edit.dispose();
        self.shown = self.shown.filter(other => other !== edit);
        self.queue.remove(edit);
        if (edit.record) {
          self.offer.add({...edit.record, item: edit.item});
        } else if (edit.outcome === 'saved' && !edit.item) {
          self.queue.followCategory(edit);
        }
      },
    };
  })
  .create();
