import type { DemoFamily } from './demo-family.ts';

export async function seedDocuments(_family: DemoFamily): Promise<void> {}
