export { MeasurementEditorScreen as default } from '../../../features/measurements/measurement-editor-screen.tsx';
