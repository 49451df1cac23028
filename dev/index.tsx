import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { Phone } from './preview/Phone';
import { HostPage } from './preview/HostPage';

// The page loads itself into an iframe, so that the app's window has the size of a phone.
registerRootComponent(window.frameElement ? Phone : HostPage);
