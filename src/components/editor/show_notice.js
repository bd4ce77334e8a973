import Settings from '../../stores/Settings';
import {ask, attempt} from '../sheets/ask';

const OPEN_SETTINGS = {
  id: 'settings',
  label: 'Open settings',
  testID: 'open-settings',
};

/** Tells the user one of the Editor store's notices. */
export async function showNotice({title, message, kind}) {
  if (kind !== 'photo-access') {
    await ask({title, message});
  } else if (await ask({title: message, choices: [OPEN_SETTINGS]})) {
    await attempt('Settings did not open', Settings.openSystemSettings());
  }
}
