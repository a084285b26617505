import type { DemoFamily } from './demo-family.ts';

export async function seedMeasurements(_family: DemoFamily): Promise<void> {}
