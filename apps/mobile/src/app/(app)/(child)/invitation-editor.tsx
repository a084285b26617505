export { InvitationEditorScreen as default } from '../../../features/memberships/invitation-editor-screen.tsx';
