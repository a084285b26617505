export { MedicationScreen as default } from '../../../features/medications/medication-screen.tsx';
