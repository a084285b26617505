import type { ExpoConfig } from 'expo/config';

import { baseConfig } from '../../apps/mobile/app.config.ts';

/** Differs from the release's, so that both builds can be installed on one phone. */
const bundleId = `${baseConfig.android?.package}.dev`;

const config: ExpoConfig = {
  ...baseConfig,
  name: 'Companion Dev',
  slug: 'child-care-companion-dev',
  scheme: 'childcarecompanion-dev',
  ios: {
    ...baseConfig.ios,
    bundleIdentifier: bundleId,
    // Metro and the dev server use HTTP.
    infoPlist: { NSAppTransportSecurity: { NSAllowsLocalNetworking: true } },
  },
  android: { ...baseConfig.android, package: bundleId },
};

export default config;
