import { registerRootComponent } from 'expo';
import App from './App.js';
import { phone } from './src/device/index.js';

registerRootComponent(() => <App device={phone} />);
