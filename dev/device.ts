import 'react-native-get-random-values';

import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { createNativeServices } from '@app/adapters/createNativeServices';
import { App } from '@app/App';

import { closeStaleConnection } from './closeStaleConnection';
import { DummyAdBanner } from './stand-ins/DummyAdBanner';

closeStaleConnection();

const services = { ...createNativeServices(), AdBanner: DummyAdBanner };

registerRootComponent(() => createElement(App, { services }));
