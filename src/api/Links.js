import {Linking} from 'react-native';

export const openInBrowser = url => Linking.openURL(url);

export const openSystemSettings = () => Linking.openSettings();
