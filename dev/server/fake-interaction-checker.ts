import type { InteractionChecker } from '@care/server/features/interactions/interaction-checker';

export class FakeInteractionChecker implements InteractionChecker {}
