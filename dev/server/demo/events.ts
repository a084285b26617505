import type { DemoFamily } from './demo-family.ts';

export async function seedEvents(_family: DemoFamily): Promise<void> {}
