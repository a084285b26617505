export { DosesScreen as default } from '../../../features/medications/doses-screen.tsx';
