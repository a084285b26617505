export { DeleteChildScreen as default } from '../../features/deletion/delete-child-screen.tsx';
