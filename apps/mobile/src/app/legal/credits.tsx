export { CreditsScreen as default } from '../../features/legal/legal-screens.tsx';
