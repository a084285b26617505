export { MembershipScreen as default } from '../../../features/memberships/membership-screen.tsx';
