import { registerRootComponent } from 'expo';
import { SplashScreen } from 'expo-router';

import { createApp } from './src/create-app.tsx';
import { createDeviceServices } from './src/device/device-services.ts';
import { parseReleaseApiUrl } from './src/device/release-api-url.ts';

const apiUrl = parseReleaseApiUrl(process.env.EXPO_PUBLIC_API_URL);

// RootLayout hides the splash screen once the stored session has loaded.
void SplashScreen.preventAutoHideAsync();
registerRootComponent(createApp(createDeviceServices(apiUrl)));
