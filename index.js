import {AppRegistry} from 'react-native';
import App from './App';
import {name as appName} from './app.json';
import {acceptBackgroundAlertEvents} from './src/native/alerts';

acceptBackgroundAlertEvents();
AppRegistry.registerComponent(appName, () => App);
