// Must precede uuid: Hermes has no crypto.getRandomValues.
import 'react-native-get-random-values';
import {createElement} from 'react';
import {AppRegistry} from 'react-native';
import {App} from './App';
import appConfig from './app.json';
import {lightPalette} from './src/constants/tokens';
import {createNativeServices} from './src/native/nativeServices';

// The provider runs once for each Android activity. An activity can start in a
// live JavaScript runtime with a new file to open, so it gets new services.
AppRegistry.registerComponent(appConfig.name, () => {
  const services = createNativeServices({pdfPageColor: lightPalette.card});
  return () => createElement(App, {services});
});
