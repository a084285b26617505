import { BRIEF_SECTION_NAMES, type BriefContent } from './brief.ts';

/** `base` is the value that the user started from. */
export interface Edit<Value> {
  base: Value;
  edited: Value;
}

/**
 * A three-way merge by line. If `storedText` also changed since `base`, the result has the new lines
 * of both sides, so a line that both rewrote appears in both versions.
 */
export function mergeText(storedText: string, { base, edited }: Edit<string>): string {
  if (storedText === base) return edited;

  const baseLines = base.split('\n');
  const editedLines = edited.split('\n');
  const storedLines = storedText.split('\n');
  const removedLines = baseLines.filter((line) => !editedLines.includes(line));
  const addedLines = editedLines.filter(
    (line) => !baseLines.includes(line) && !storedLines.includes(line),
  );
  return [...storedLines.filter((line) => !removedLines.includes(line)), ...addedLines].join('\n');
}

export function mergeContent(
  storedContent: BriefContent,
  { base, edited }: Edit<BriefContent>,
): BriefContent {
  const content = { ...storedContent };
  for (const name of BRIEF_SECTION_NAMES) {
    content[name] = mergeText(storedContent[name], { base: base[name], edited: edited[name] });
  }
  return content;
}
