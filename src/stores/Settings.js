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
  .volatile(() => ({usage: null}))
  .actions(self => ({
    load: flow(function* () {
      Object.assign(self, yield Preferences.load());
    }),

    /** Takes effect at once, and rejects if it could not be remembered. */
    change(values) {
      Object.assign(self, values);
      return Preferences.store(getSnapshot(self));
    },

    measureUsage: flow(function* () {
      self.usage = yield Repository.usage();
    }),

    openSystemSettings,
  }));

export default Settings.create();
