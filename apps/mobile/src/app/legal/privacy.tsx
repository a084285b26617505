export { PrivacyScreen as default } from '../../features/legal/legal-screens.tsx';
