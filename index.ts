// First, because uuid needs the crypto.getRandomValues that this adds to Hermes.
import 'react-native-get-random-values';
import './global.css';
import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';
import { App } from '~/App';
import { phoneServices } from '~/services/phone';

// App hides the splash once it has the guide, or a failure, to show.
void preventAutoHideAsync();

registerRootComponent(() => createElement(App, { services: phoneServices }));
