import { createApp } from '@care/mobile/src/create-app.tsx';
import { registerRootComponent } from 'expo';
import { router } from 'expo-router';
import { Dimensions } from 'react-native';

import { BrowserFileService, createBrowserMediaService } from './browser-files.ts';
import { browserDatabaseStorage, browserSecureStorage } from './browser-storage.ts';
import { FakeNetwork } from './fakes/fake-network.ts';
import { createFakeServices } from './fakes/fake-services.ts';

const network = new FakeNetwork();
window.addEventListener('online', () => network.setConnected(true));
window.addEventListener('offline', () => network.setConnected(false));

const apiUrl = `http://127.0.0.1:${process.env.EXPO_PUBLIC_API_PORT ?? 3000}`;
const files = new BrowserFileService(network);
const services = {
  ...createFakeServices({ apiUrl, databaseStorage: browserDatabaseStorage }),
  network,
  files,
  media: createBrowserMediaService(files),
  secureStorage: browserSecureStorage,
  errorReporter: { reportError: console.error },
};
// Lets the browser's console and the preview tests control the fakes, navigate and scale text.
Object.assign(window, { services, router, Dimensions });

registerRootComponent(createApp(services));
