export { DisplayNameEditorScreen as default } from '../../features/account/display-name-editor-screen.tsx';
