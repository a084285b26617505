export { ChildProfileScreen as default } from '../../../features/children/child-profile-screen.tsx';
