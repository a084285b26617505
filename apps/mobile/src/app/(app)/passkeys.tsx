export { PasskeysScreen as default } from '../../features/passkeys/passkeys-screen.tsx';
