export { NewDocumentEditorScreen as default } from '../../../features/documents/new-document-editor-screen.tsx';
