export { ChildEditorScreen as default } from '../../../features/children/child-editor-screen.tsx';
