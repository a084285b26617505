export { EmergencyCardEditorScreen as default } from '../../features/emergency/emergency-card-editor-screen.tsx';
