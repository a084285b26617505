export { MedicationEditorScreen as default } from '../../../features/medications/medication-editor-screen.tsx';
