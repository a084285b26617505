export { InteractionCheckScreen as default } from '../../../features/interactions/interaction-check-screen.tsx';
