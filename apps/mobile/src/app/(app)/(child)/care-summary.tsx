export { CareSummaryScreen as default } from '../../../features/care-summary/care-summary-screen.tsx';
