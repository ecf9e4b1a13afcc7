import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/app/App';
import { parseApiUrl } from '@/helpers/links/parseApiUrl';
import { createDeviceServices } from '@/services/createDeviceServices';

const services = createDeviceServices(parseApiUrl(process.env.EXPO_PUBLIC_API_URL));

registerRootComponent(() => createElement(App, { services }));
