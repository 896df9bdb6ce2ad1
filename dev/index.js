import { registerRootComponent } from 'expo';
import App from '../App.js';
import { browserDevice } from './browser/device.js';
import Desk from './browser/Desk.js';

const WIDEST_PHONE = 600;

// A wide window shows the app in a frame of a phone's size, which loads this same entry.
registerRootComponent(window.innerWidth > WIDEST_PHONE ? Desk : () => <App device={browserDevice} />);
