import type { InteractionChecker } from './interaction-checker.ts';

export async function loadInteractionChecker(): Promise<InteractionChecker> {
  return {};
}
