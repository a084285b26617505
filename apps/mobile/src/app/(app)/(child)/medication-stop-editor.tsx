export { MedicationStopEditorScreen as default } from '../../../features/medications/medication-stop-editor-screen.tsx';
