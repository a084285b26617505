export { MedicationRestartEditorScreen as default } from '../../../features/medications/medication-restart-editor-screen.tsx';
