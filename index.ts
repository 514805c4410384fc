import './src/platform/polyfills';

import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './src/App';
import { createPhoneServices } from './src/platform/createPhoneServices';

const services = createPhoneServices();

registerRootComponent(() => createElement(App, { services }));
