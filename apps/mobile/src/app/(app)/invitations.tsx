export { InvitationsScreen as default } from '../../features/memberships/invitations-screen.tsx';
