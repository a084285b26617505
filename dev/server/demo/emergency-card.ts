import type { DemoFamily } from './demo-family.ts';

export async function seedEmergencyCard(_family: DemoFamily): Promise<void> {}
