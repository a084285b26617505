export { GetStartedScreen as default } from '../../features/memberships/get-started-screen.tsx';
