import {reaction, when} from 'mobx';
import {flow, types} from 'mobx-state-tree';
import {AppState} from 'react-native';
import Repository from '../api/archive/Repository';
import Words from '../api/words/Words';
import Archive from './Archive';
import Editor from './Editor';

// Long enough for the list to settle, and for a hurried person to move on.
const START_DELAY_MS = 800;

// Longer than the gap between two swipes.
const SCROLL_REST_MS = 500;

const isInFront = state => state !== 'background' && state !== 'inactive';

/** Has the words in saved images read, whenever nothing else needs their pixels. */
const Reading = types
  .model('Reading', {waiting_count: 0, is_in_front: true, is_scrolling: false})
  .volatile(() => ({
    /** Why no picture can be read, or null. */
    problem: null,
    /** Aborts the reading under way. */
    stopping: null,
    timer: null,
    scroll_timer: null,
  }))
  .views(self => ({
    get may_read() {
      return self.is_in_front && Editor.shown.length === 0 && !Editor.batch;
    },
  }))
  .actions(self => ({
    /** For as long as the tabs are on show. Returns how to stop. */
    watch() {
      self.followApp(AppState.currentState);
      const subscription = AppState.addEventListener('change', self.followApp);
      const stopReacting = reaction(
        () => [self.may_read, Archive.revision],
        ([mayRead]) => (mayRead ? self.resume() : self.pause()),
        {fireImmediately: true},
      );
      return () => {
        subscription.remove();
        stopReacting();
        self.pause();
      };
    },

    followApp(state) {
      self.is_in_front = isInFront(state);
    },

    /** A moving list needs the processor. Reading keeps its models, and waits. */
    noteScroll() {
      self.is_scrolling = true;
      clearTimeout(self.scroll_timer);
      self.scroll_timer = setTimeout(self.noteRest, SCROLL_REST_MS);
    },

    noteRest() {
      self.is_scrolling = false;
    },

    resume() {
      self.stopping ??= new AbortController();
      clearTimeout(self.timer);
      self.timer = setTimeout(self.readWaiting, START_DELAY_MS);
      self.count();
    },

    pause() {
      clearTimeout(self.timer);
      self.stopping?.abort();
      self.stopping = null;
    },

    count: flow(function* () {
      // The list reports an archive that cannot be read.
      self.waiting_count = yield Repository.countUnread().catch(() => 0);
    }),

    readWaiting: flow(function* () {
      const {signal} = self.stopping;
      try {
        yield Words.readWaiting({
          signal,
          giveWay: () => when(() => !self.is_scrolling),
          onRead: self.takeRead,
        });
        self.problem = null;
      } catch (problem) {
        self.problem = signal.aborted ? self.problem : problem;
      }
      yield self.count();
    }),

    takeRead: flow(function* (item) {
      if (item) {
        self.problem = null;
        yield Archive.wordsRead(item);
      }
      yield self.count();
    }),
  }));

export default Reading.create();
