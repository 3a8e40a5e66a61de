import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/app/App';
import { createDeviceServices } from '@/lib/device/createDeviceServices';

// Created outside React: Android can destroy the Activity while the floating eye is still in use.
const services = createDeviceServices();

registerRootComponent(() => createElement(App, { services }));
