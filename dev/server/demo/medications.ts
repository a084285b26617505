import type { DemoFamily } from './demo-family.ts';

export async function seedMedications(_family: DemoFamily): Promise<void> {}
