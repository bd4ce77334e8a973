import {Linking} from 'react-native';
import {Problem} from '../utils/problem';

export const launchUrl = url => Linking.openURL(url);

export async function openSystemSettings() {
  throw new Problem(
    'unsupported',
    'A page cannot open the settings. Allow access to files in your browser’s own settings.',
  );
}
