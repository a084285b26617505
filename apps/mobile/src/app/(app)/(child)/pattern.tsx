export { PatternScreen as default } from '../../../features/insights/pattern-screen.tsx';
