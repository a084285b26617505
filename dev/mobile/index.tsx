import { FakePurchaseService } from '@care/dev-preview/fakes/fake-purchase-service.ts';
import { createApp } from '@care/mobile/src/create-app.tsx';
import { createDeviceServices } from '@care/mobile/src/device/device-services.ts';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { SplashScreen } from 'expo-router';

// The dev server runs on the same host as Metro.
const serverHost = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '') ?? 'localhost';
const apiUrl = `http://${serverHost}:${process.env.EXPO_PUBLIC_API_PORT ?? 3000}`;

void SplashScreen.preventAutoHideAsync();
registerRootComponent(
  createApp({ ...createDeviceServices(apiUrl), purchases: new FakePurchaseService() }),
);
