export { EmergencyNumbersScreen as default } from '../features/emergency/emergency-numbers-screen.tsx';
