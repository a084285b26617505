export { HelpScreen as default } from '../../features/emergency/help-screen.tsx';
