import '@expo/metro-runtime';
import '../src/platform/polyfills';
import './browser/polyfills';

import { registerRootComponent } from 'expo';

import { createDevServices } from './createDevServices';
import { DevPanel } from './DevPanel';
import { App } from '../src/App';

const services = createDevServices();

registerRootComponent(() => (
  <App services={services}>
    <DevPanel />
  </App>
));
