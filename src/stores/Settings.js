import {flow, getSnapshot, types} from 'mobx-state-tree';
import {openSystemSettings} from '../api/Links';
import Preferences from '../api/Preferences';
import Repository from '../api/archive/Repository';

const Settings = types
  .model('Settings', {
    webpQuality: 80,
    defaultCategoryId: types.maybeNull(types.string),
    sort: 'new',
  })
  .volatile(() => ({
    usage: null,
    /** Whether the archive still holds a restore's settings, which a launch would take. */
    has_restored: false,
  }))
  .actions(self => ({
    load: flow(function* () {
      Object.assign(self, yield Preferences.load());
    }),

    /** Takes effect at once, and rejects if it could not be remembered. */
    change: flow(function* (values) {
      Object.assign(self, values);
      yield Preferences.store(getSnapshot(self));
      if (self.has_restored) {
        yield Repository.forgetRestoredSettings();
        self.has_restored = false;
      }
    }),

    /** Never rejects: until they are stored, each launch takes them again. */
    takeRestored(values) {
      self.has_restored ||= values !== null;
      return Promise.resolve(values && self.change(values).catch(() => {}));
    },

    removeSetAside: () =>
      Repository.removeSetAside().finally(self.measureUsage),

    measureUsage: flow(function* () {
      self.usage = yield Repository.usage();
    }),

    openSystemSettings,
  }));

export default Settings.create();
