import { Linking } from 'react-native';

import type { LinkOpener } from '../services/link-opener.ts';

export function createLinkOpener(): LinkOpener {
  return { openUrl: (url) => Linking.openURL(url), openSettings: () => Linking.openSettings() };
}
