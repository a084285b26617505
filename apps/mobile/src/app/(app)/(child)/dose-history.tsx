export { DoseHistoryScreen as default } from '../../../features/medications/dose-history-screen.tsx';
