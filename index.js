import {AppRegistry} from 'react-native';
import {name} from './app.json';
import Root from './src/screens/Root';

AppRegistry.registerComponent(name, () => Root);
