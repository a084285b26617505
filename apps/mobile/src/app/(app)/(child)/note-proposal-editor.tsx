export { NoteProposalEditorScreen as default } from '../../../features/assistant/note-proposal-editor-screen.tsx';
