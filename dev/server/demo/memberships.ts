import type { DemoFamily } from './demo-family.ts';

export async function seedMemberships(_family: DemoFamily): Promise<void> {}
