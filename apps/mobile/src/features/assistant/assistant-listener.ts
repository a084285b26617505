import { deleteLostAiOutput } from './delete-lost-ai-output.ts';
import type { SessionListener } from '../../session/session.ts';

export const assistantListener: SessionListener = {
  async reconcile({ database, invalidateTables }) {
    if (await deleteLostAiOutput(database, 'chats')) await invalidateTables(['chatMessages']);
  },
};
