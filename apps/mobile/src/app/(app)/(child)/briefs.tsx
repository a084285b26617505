export { BriefsScreen as default } from '../../../features/briefs/briefs-screen.tsx';
