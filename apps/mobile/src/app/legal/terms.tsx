export { TermsScreen as default } from '../../features/legal/legal-screens.tsx';
