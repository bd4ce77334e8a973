import {reaction} from 'mobx';
import {types} from 'mobx-state-tree';
import Intake from '../api/intake/Intake';
import {importFailed} from '../utils/import_problems';
import Categories from './Categories';
import EditSession from './models/EditSession';
import ImageQueue from './models/ImageQueue';
import {draftSnapshot} from './models/ItemDraft';

const FIELDS = ['title', 'note', 'category'];

const typedIn = draft =>
  Object.fromEntries(
    FIELDS.filter(draft.isChanged).map(field => [field, draft[field]]),
  );

function retype(draft, typed) {
  Object.entries(typed)
    .filter(([field, value]) => field !== 'category' || Categories.find(value))
    .forEach(([field, value]) => draft.change(field, value));
}

/** The one edit that is open, and the images that wait for their turn. */
export default types
  .model('Editor', {queue: types.optional(ImageQueue, {})})
  .volatile(() => ({
    session: null,
    /** The last form that was asked for, as a route's name and params. */
    form: null,
    /** Why images did not arrive, until the user has been told. */
    problems: [],
  }))
  .views(self => ({
    get has_next() {
      return !self.session && self.queue.in_line.length > 0;
    },

    /** Where the open image stands among several, and those behind it. */
    get turn() {
      const {in_line, done_count} = self.queue;
      const total = done_count + in_line.length;
      return self.session?.original && total > 1
        ? {number: done_count + 1, total, rest: in_line.slice(1)}
        : null;
    },
  }))
  .actions(self => {
    let isRestored = false;
    let isDiscarded = false;
    let stopKeepingTyped = () => {};

    function start(source, item) {
      isDiscarded = false;
      self.session = EditSession.create({
        ...source,
        draft: draftSnapshot({type: 'image', item}),
      });
      self.session.open();
    }

    const report = problem => self.receive({problems: [problem]});

    return {
      /** Finds what a kill left, and takes in shares. Returns how to stop. */
      listen() {
        if (!isRestored) {
          isRestored = true;
          self.queue.restore().catch(cause => report(importFailed(cause)));
        }
        return Intake.listen(self.receive);
      },

      importImage: () => Intake.pick().then(self.receive, report),

      receive({originals = [], problems}) {
        self.queue.add(originals);
        self.problems = [...self.problems, ...problems];
      },

      takeProblems() {
        const {problems} = self;
        self.problems = [];
        return problems;
      },

      openNext() {
        if (self.has_next) {
          const [original] = self.queue.in_line;
          start({original});
          const {draft} = self.session;
          retype(draft, original.typed);
          stopKeepingTyped = reaction(
            () => typedIn(draft),
            typed => Intake.keepTyped(original, typed),
          );
        }
      },

      addLink() {
        self.form = ['Save', {type: 'link'}];
      },

      showDetails(item) {
        self.form = ['Detail', {itemId: item.id}];
      },

      editAgain(item, place) {
        if (!self.session) {
          start({item, stored_path: item.image.filePath}, item);
          self.session.setPlace(place);
        }
      },

      /** The user has given up the open edit, which is about to close. */
      discard() {
        isDiscarded = true;
      },

      /** An image that was neither saved nor discarded is offered again. */
      close() {
        const {session, queue} = self;
        const {original} = session;
        stopKeepingTyped();
        session.close();
        self.session = null;
        if (original && (isDiscarded || session.draft.is_saved)) {
          queue.remove([original]);
        } else if (original) {
          queue.interrupt({...original, typed: typedIn(session.draft)});
        }
      },
    };
  })
  .create();
