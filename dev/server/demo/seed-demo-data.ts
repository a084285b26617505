import type { ServerDependencies } from '@care/server/context';
import { createServer } from '@care/server/server';

import { createDemoFamily, DEMO_OWNER_EMAIL } from './demo-family.ts';
import { seedDocuments } from './documents.ts';
import { seedEmergencyCard } from './emergency-card.ts';
import { seedEvents } from './events.ts';
import { seedMeasurements } from './measurements.ts';
import { seedMedications } from './medications.ts';
import { seedMemberships } from './memberships.ts';
import { seedNotes } from './notes.ts';

export const DEMO_SIGN_IN_INSTRUCTIONS = `To see the demo family, sign in as ${DEMO_OWNER_EMAIL} (the owner),
sam@example.com (the other parent) or rose@example.com (a caregiver).
Any other address starts a new account. Each sign-in code is printed here.`;

const seedFunctions = [
  seedNotes,
  seedMeasurements,
  seedMedications,
  seedEvents,
  seedDocuments,
  seedEmergencyCard,
  seedMemberships,
];

/** Creates the demo family through a temporary server's API, unless its owner exists. */
export async function seedDemoData(dependencies: ServerDependencies): Promise<void> {
  const { httpServer, context } = await createServer(dependencies);
  try {
    const existingOwner = await context.database
      .selectFrom('users')
      .select('id')
      .where('email', '=', DEMO_OWNER_EMAIL)
      .executeTakeFirst();
    if (existingOwner) return;

    const family = await createDemoFamily(
      context,
      await httpServer.listen({ host: '127.0.0.1', port: 0 }),
    );
    for (const seedRecords of seedFunctions) await seedRecords(family);
  } finally {
    await httpServer.close();
  }
}
