import { endpoints } from '@care/domain/api/endpoints';
import type { EmergencyCard } from '@care/domain/emergency/emergency-card';

import type { DemoFamily } from './demo-family.ts';
import { requireSuccess } from '../api-user.ts';

/** The numbers are in the range 555-0100 to 555-0199, which is reserved for fiction. */
export const DEMO_EMERGENCY_CARD: EmergencyCard = {
  allergies: 'Penicillin (hives). No food allergies.',
  communication:
    'Speaks in short sentences, and may stop speaking when upset. Ask one question at a time, then wait. May not answer to her name.',
  calmingStrategies:
    'Headphones, dim light and talking about trains. Tell her before you touch her. Sirens frighten her.',
  wanderingLocations:
    'Check water first: the pond in Maple Grove Park. Then the footbridge over the train tracks.',
  contacts: [
    { name: 'Dana', relationship: 'Mother', phoneNumber: '(416) 555-0142' },
    { name: 'Sam', relationship: 'Father', phoneNumber: '647-555-0178' },
    { name: 'Dr. Osei', relationship: 'Paediatrician', phoneNumber: '416-555-0110 ext. 204' },
  ],
};

export async function seedEmergencyCard({ owner, child }: DemoFamily): Promise<void> {
  requireSuccess(
    await owner.sendRequest(endpoints.updateEmergencyCard, {
      params: { childId: child.id },
      body: DEMO_EMERGENCY_CARD,
    }),
  );
}
