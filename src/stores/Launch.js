import {flow, types} from 'mobx-state-tree';
import Repository from '../api/archive/Repository';
import Archive from './Archive';
import Categories from './Categories';
import Settings from './Settings';

// In these the archive is sound, and another would open no better.
const OBSTACLES = ['already-open', 'no-space', 'unsupported'];

/** Opens the archive, and holds the reason when it cannot be used. */
const Launch = types
  .model('Launch', {is_open: false})
  .volatile(() => ({
    problem: null,
    /** The share of a long migration that is done, or null. */
    progress: null,
  }))
  .views(self => ({
    get can_set_aside() {
      return Boolean(self.problem) && !OBSTACLES.includes(self.problem.kind);
    },
  }))
  .actions(self => ({
    open: flow(function* () {
      self.problem = null;
      try {
        yield Promise.all([
          Repository.open({onProgress: self.showProgress, onDamage: self.fail}),
          Settings.load(),
        ]);
        yield Settings.takeRestored(yield Repository.restoredSettings());
        yield Promise.all([Categories.load(), Archive.show()]);
        self.is_open = !self.problem;
      } catch (error) {
        self.fail(error);
      }
      self.progress = null;
    }),

    /** Sets the archive aside, and opens an empty one. */
    startEmpty: flow(function* () {
      yield Repository.setAside(() =>
        Settings.change({defaultCategoryId: null}),
      );
      yield Archive.showAll();
      yield self.open();
    }),

    fail(problem) {
      self.problem = problem;
      self.is_open = false;
    },

    showProgress(share) {
      self.progress = share;
    },
  }));

export default Launch.create();
