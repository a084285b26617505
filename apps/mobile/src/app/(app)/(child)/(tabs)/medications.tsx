export { MedicationsScreen as default } from '../../../../features/medications/medications-screen.tsx';
