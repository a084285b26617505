export { SchoolBreaksScreen as default } from '../../../features/medications/school-breaks-screen.tsx';
