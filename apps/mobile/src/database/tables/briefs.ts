/** In both tables, `rights` holds the user's rights as JSON, when they were last compared. */
export interface BriefTables {
  briefs: {
    childId: string;
    id: string;
    rights: string;
    /** The server's last copy. */
    record: string;
    /** The content with the edits that the server has not acknowledged. Null without any. */
    editedContent: string | null;
    /** The content of an update whose response has not arrived. */
    sentContent: string | null;
    /** 1 if the server refused `editedContent`. The next edit resets it. */
    isRejected: number;
  };
  narratives: Record<'childId' | 'startDate' | 'endDate' | 'rights' | 'text' | 'createdAt', string>;
}

export const briefTableStatements = [
  `create table briefs (
    childId text not null references children on delete cascade,
    id text not null, rights text not null, record text not null,
    editedContent text, sentContent text, isRejected integer not null,
    primary key (childId, id)
  )`,
  // Matches the keys of getSectionDraftKey.
  `create trigger deleteBriefDrafts after delete on briefs begin
    delete from drafts where childId = old.childId and key like 'briefs:' || old.id || ':%';
  end`,
  `create table narratives (
    childId text not null references children on delete cascade,
    startDate text not null, endDate text not null,
    rights text not null, text text not null, createdAt text not null,
    primary key (childId, startDate, endDate)
  )`,
];
