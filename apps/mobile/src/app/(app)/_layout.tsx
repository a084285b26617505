export { SessionLayout as default } from '../../features/navigation/session-layout.tsx';

// Keeps Home below a screen that a link opens.
export const unstable_settings = { anchor: '(child)/(tabs)' };
