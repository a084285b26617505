export { MembershipsScreen as default } from '../../../features/memberships/memberships-screen.tsx';
