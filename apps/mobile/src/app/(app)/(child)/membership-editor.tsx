export { MembershipEditorScreen as default } from '../../../features/memberships/membership-editor-screen.tsx';
