export { SchoolBreakEditorScreen as default } from '../../../features/medications/school-break-editor-screen.tsx';
