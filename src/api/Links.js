import {Linking} from 'react-native';

export const launchUrl = url => Linking.openURL(url);

export const openSystemSettings = () => Linking.openSettings();
