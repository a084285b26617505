import type { DocumentDetails } from './document.ts';

export type TitleSuggestion = Pick<DocumentDetails, 'title' | 'kind'>;

/** The paperwork that Ontario families keep most often. */
const TITLE_SUGGESTIONS: TitleSuggestion[] = [
  { title: 'IEP (Individual Education Plan)', kind: 'report' },
  { title: 'IPRC decision', kind: 'report' },
  { title: 'OAP (Ontario Autism Program)', kind: 'form' },
  { title: 'SSAH (Special Services at Home)', kind: 'form' },
  { title: 'Disability Tax Credit', kind: 'form' },
];

/** Lists the suggestions that contain `typedTitle` and would add to it. */
export function listTitleSuggestions(typedTitle: string): TitleSuggestion[] {
  const searchText = typedTitle.trim().toLowerCase();
  return TITLE_SUGGESTIONS.filter(
    ({ title }) => title.length > searchText.length && title.toLowerCase().includes(searchText),
  );
}
