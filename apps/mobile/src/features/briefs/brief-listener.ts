import { pushBriefEdits } from './brief-sync.ts';
import type { SessionListener } from '../../session/session.ts';
import { deleteLostAiOutput } from '../assistant/delete-lost-ai-output.ts';

export const briefListener: SessionListener = {
  async reconcile(session) {
    const { database, invalidateTables } = session;
    for (const tableName of ['briefs', 'narratives'] as const) {
      if (await deleteLostAiOutput(database, tableName)) await invalidateTables([tableName]);
    }
    await pushBriefEdits(session);
  },
};
