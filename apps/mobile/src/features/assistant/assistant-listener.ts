import { hasLostArea } from '@care/domain/assistant/ai-access';
import type { Rights } from '@care/domain/memberships/rights';

import { deleteChat } from './queries.ts';
import type { SessionListener } from '../../session/session.ts';
import { listChildren } from '../../sync/manifest.ts';

/** Deletes a chat when the user loses an area. A foreign key deletes it with the child. */
export const assistantListener: SessionListener = {
  async reconcile({ database, invalidateTables }) {
    const chats = await database.selectFrom('chats').select(['childId', 'rights']).execute();
    if (chats.length === 0) return;

    for (const child of await listChildren(database)) {
      const chat = chats.find(({ childId }) => childId === child.id);
      const rights = JSON.stringify(child.rights);
      if (!chat || chat.rights === rights) continue;

      if (hasLostArea(JSON.parse(chat.rights) as Rights, child.rights)) {
        await deleteChat(database, child.id);
        await invalidateTables(['chatMessages']);
      } else {
        await database
          .updateTable('chats')
          .set({ rights })
          .where('childId', '=', child.id)
          .execute();
      }
    }
  },
};
