export { CheckMedicineScreen as default } from '../../../features/interactions/check-medicine-screen.tsx';
