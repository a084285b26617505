export { DoseLogEditorScreen as default } from '../../../features/medications/dose-log-editor-screen.tsx';
