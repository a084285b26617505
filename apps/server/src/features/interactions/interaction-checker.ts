export interface InteractionChecker {}
