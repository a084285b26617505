import type { Setting } from '../../database/settings.ts';

export const appLockSetting: Setting<boolean> = { key: 'isAppLockEnabled', defaultValue: false };
