export const EMERGENCY_SERVICES = [
  'emergency',
  'poisonCentre',
  'crisisHelpline',
  'healthAdvice',
] as const;
export type EmergencyService = (typeof EMERGENCY_SERVICES)[number];

export interface EmergencyNumber {
  name: string;
  description: string;
  displayNumber: string;
  callUrl: string;
  /** Null if the service does not accept text messages. */
  textUrl: string | null;
}

/** The numbers apply in Ontario. `EMERGENCY_SERVICES` gives their display order. */
export const EMERGENCY_NUMBERS: Record<EmergencyService, EmergencyNumber> = {
  emergency: {
    name: 'Emergency services',
    description: 'Police, fire or ambulance, when anyone is in danger',
    displayNumber: '911',
    callUrl: 'tel:911',
    textUrl: null,
  },
  poisonCentre: {
    name: 'Ontario Poison Centre',
    description: 'A double dose, the wrong medication, or something swallowed',
    displayNumber: '1-844-764-7669',
    callUrl: 'tel:18447647669',
    textUrl: null,
  },
  crisisHelpline: {
    name: 'Suicide Crisis Helpline',
    description: 'For you or your child, by call or text, day or night',
    displayNumber: '988',
    callUrl: 'tel:988',
    textUrl: 'sms:988',
  },
  healthAdvice: {
    name: 'Health811',
    description: 'Advice from a nurse when it is not an emergency',
    displayNumber: '811',
    callUrl: 'tel:811',
    textUrl: null,
  },
};
