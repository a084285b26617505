export interface AssistantTables {
  chats: {
    childId: string;
    /** The user's rights as JSON, when they were last compared. */
    rights: string;
    lastPulledMessageId: string | null;
  };
  chatMessages: {
    childId: string;
    id: string;
    createdAt: string;
    /** 1 for an emergency exchange that the device answered itself, and never sent. */
    isLocal: number;
    record: string;
  };
  discardedProposals: { childId: string; id: string };
}

export const assistantTableStatements = [
  `create table chats (
    childId text primary key references children on delete cascade,
    rights text not null, lastPulledMessageId text
  )`,
  `create table chatMessages (
    childId text not null references chats on delete cascade,
    id text not null, createdAt text not null, isLocal integer not null, record text not null,
    primary key (childId, id)
  )`,
  'create index chatMessagesByTime on chatMessages (childId, createdAt)',
  `create table discardedProposals (
    childId text not null references chats on delete cascade, id text not null,
    primary key (childId, id)
  )`,
];
