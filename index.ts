import 'react-native-get-random-values';

import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { createNativeServices } from '@app/adapters/createNativeServices';
import { App } from '@app/App';

const services = createNativeServices();

registerRootComponent(() => createElement(App, { services }));
