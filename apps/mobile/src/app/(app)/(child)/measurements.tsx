export { MeasurementsScreen as default } from '../../../features/measurements/measurements-screen.tsx';
