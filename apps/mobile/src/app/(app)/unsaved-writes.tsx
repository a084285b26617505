export { UnsavedWritesScreen as default } from '../../features/sync-status/unsaved-writes-screen.tsx';
