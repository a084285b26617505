export { BriefEditorScreen as default } from '../../../features/briefs/brief-editor-screen.tsx';
