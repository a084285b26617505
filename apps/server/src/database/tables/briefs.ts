import type { Brief, BriefContent } from '@care/domain/briefs/brief';
import type { Generated, JSONColumnType } from 'kysely';

export interface BriefTables {
  briefs: Omit<Brief, 'content' | 'version'> & {
    childId: string;
    userId: Generated<string>;
    content: JSONColumnType<BriefContent>;
    version: Generated<number>;
  };
}
