import { EMERGENCY_NUMBERS, type EmergencyService } from './emergency-numbers.ts';

export const EMERGENCY_KINDS = ['immediateDanger', 'poisoning', 'suicideRisk'] as const;

export type EmergencyKind = (typeof EMERGENCY_KINDS)[number];

export interface Emergency {
  /** The fixed reply. */
  reply: string;
  /** The services to offer a call button for. Always starts with 911. */
  services: EmergencyService[];
}

const { emergency, poisonCentre, crisisHelpline } = EMERGENCY_NUMBERS;

const responses: Record<EmergencyKind, { service: EmergencyService; advice: string }> = {
  immediateDanger: {
    service: 'emergency',
    advice: `If anyone is in danger, or you aren't sure, call ${emergency.displayNumber} now. This app can't get help for you.`,
  },
  poisoning: {
    service: 'poisonCentre',
    advice: `For an extra dose, the wrong medication or something swallowed, call the ${poisonCentre.name} at ${poisonCentre.displayNumber}. Don't wait for symptoms.`,
  },
  suicideRisk: {
    service: 'crisisHelpline',
    advice: `If you or your child may be thinking of suicide or self-harm, call or text ${crisisHelpline.displayNumber} at any hour. You don't have to face this alone.`,
  },
};

/** Returns null if `detectedKinds` is empty. */
export function createEmergency(detectedKinds: EmergencyKind[]): Emergency | null {
  if (detectedKinds.length === 0) return null;

  const kinds = [...new Set<EmergencyKind>(['immediateDanger', ...detectedKinds])];
  return {
    reply: kinds.map((kind) => responses[kind].advice).join('\n\n'),
    services: kinds.map((kind) => responses[kind].service),
  };
}
