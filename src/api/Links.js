import {Linking} from 'react-native';
import {Problem} from '../utils/problem';

const NO_BROWSER =
  'No app on this device would open it. Check that a browser is installed and allowed.';

export const launchUrl = url =>
  Linking.openURL(url).catch(cause => {
    throw new Problem('refused', NO_BROWSER, {cause});
  });

export const openSystemSettings = () => Linking.openSettings();
