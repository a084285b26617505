import type { AiReport } from '@care/domain/assistant/ai-report';
import type { ChatMessage } from '@care/domain/assistant/chat-message';
import type { Generated, JSONColumnType } from 'kysely';

type JsonField = 'emergencyServices' | 'noteProposals' | 'doseProposals' | 'citations';

export interface AssistantTables {
  chatMessages: Omit<ChatMessage, JsonField> & {
    [Field in JsonField]: JSONColumnType<ChatMessage[Field]>;
  } & { childId: string; userId: Generated<string>; sequence: Generated<number> };
  aiUsage: {
    userId: string;
    month: string;
    requests: number;
    reservations: Generated<Record<string, string>>;
  };
  aiReports: AiReport & {
    id: Generated<number>;
    childId: string;
    userId: Generated<string>;
    createdAt: string;
  };
}
