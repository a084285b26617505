export { EventEditorScreen as default } from '../../../features/calendar/event-editor-screen.tsx';
