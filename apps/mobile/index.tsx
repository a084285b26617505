import { registerRootComponent } from 'expo';

import { createApp } from './src/create-app.tsx';
import { createDeviceServices } from './src/device/device-services.ts';
import { parseReleaseApiUrl } from './src/device/release-api-url.ts';

const apiUrl = parseReleaseApiUrl(process.env.EXPO_PUBLIC_API_URL);

registerRootComponent(createApp(createDeviceServices(apiUrl)));
