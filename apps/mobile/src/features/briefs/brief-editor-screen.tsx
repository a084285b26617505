import {
  BRIEF_SECTION_NAMES,
  briefSectionLabels,
  sectionEditSchema,
} from '@care/domain/briefs/brief';
import { useLocalSearchParams } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';

import { BriefLoader, type BriefDetails } from './brief-loader.tsx';
import { getSectionDraftKey, saveSectionEdit } from './queries.ts';
import { deleteDraft } from '../../session/drafts.ts';
import { useSession } from '../../session/session-context.ts';
import { useFormDraft } from '../../session/use-form-draft.ts';
import { EditorScreen } from '../../ui/form/editor-screen.tsx';
import { TextField } from '../../ui/form/text-field.tsx';
import { useSchemaForm } from '../../ui/form/use-schema-form.ts';

function SectionEditor({ brief, briefKey, drafts }: BriefDetails): ReactElement {
  const { database, invalidateTables, reconcileDevice } = useSession();
  const { section } = useLocalSearchParams<{ section?: string }>();
  const sectionName = BRIEF_SECTION_NAMES.find((name) => name === section) ?? 'questions';
  const text = brief.content[sectionName];
  const draftKey = getSectionDraftKey(briefKey, sectionName);
  // A reloaded draft would reset the input while the user types.
  const [initialDraft] = useState(drafts[sectionName] ?? null);
  const form = useSchemaForm(sectionEditSchema, { base: text, edited: text });
  useFormDraft(form, draftKey, initialDraft);
  // On close, because the brief screen marks the sections that have a draft.
  useEffect(() => () => void invalidateTables(['drafts']), [invalidateTables]);

  return (
    <EditorScreen
      title="Edit brief"
      form={form}
      onSave={async (edit) => {
        await saveSectionEdit(database, briefKey, sectionName, edit);
        await invalidateTables(['briefs']);
        void reconcileDevice();
      }}
      onDiscard={() => deleteDraft(database, draftKey)}
    >
      <TextField
        control={form.control}
        name="edited"
        label={briefSectionLabels[sectionName]}
        hint="A few short points keep the PDF to one page."
        multiline
        autoFocus
      />
    </EditorScreen>
  );
}

export function BriefEditorScreen(): ReactElement {
  return <BriefLoader>{(details) => <SectionEditor {...details} />}</BriefLoader>;
}
