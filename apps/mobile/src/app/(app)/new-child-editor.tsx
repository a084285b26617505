export { ChildSetupScreen as default } from '../../features/children/child-setup-screen.tsx';
