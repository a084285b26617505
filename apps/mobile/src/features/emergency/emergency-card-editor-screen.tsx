import { endpoints } from '@care/domain/api/endpoints';
import type { Child } from '@care/domain/children/child';
import { cardSectionLabels } from '@care/domain/emergency/card-content';
import {
  emergencyCardSchema,
  EMPTY_EMERGENCY_CARD,
  type EmergencyCard,
} from '@care/domain/emergency/emergency-card';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ContactFields } from './contact-fields.tsx';
import { useAccountState } from '../../session/account-context.ts';
import { deleteDraft, type DraftKey } from '../../session/drafts.ts';
import { useSession } from '../../session/session-context.ts';
import { useFormDraft } from '../../session/use-form-draft.ts';
import { useInitialDraft } from '../../session/use-initial-draft.ts';
import { EditorScreen } from '../../ui/form/editor-screen.tsx';
import { TextField } from '../../ui/form/text-field.tsx';
import { useSchemaForm } from '../../ui/form/use-schema-form.ts';
import { NoAccessScreen } from '../../ui/no-access-screen.tsx';
import { QueryScreen } from '../../ui/query-screen.tsx';
import { Text } from '../../ui/text.tsx';

const TEXT_FIELDS = [
  { name: 'allergies', hint: 'Include the reaction. If there are none, write "None known".' },
  { name: 'communication', hint: 'Speech, signs or a device. Do they answer to their name?' },
  { name: 'calmingStrategies', hint: 'Also what to avoid, such as touch or sirens' },
  { name: 'wanderingLocations', hint: 'Put any water first' },
] as const;

interface Props {
  child: Child;
  draftKey: DraftKey;
  draft: EmergencyCard | null;
}

function EmergencyCardEditor({ child, draftKey, draft }: Props): ReactElement {
  const { api, database, syncEngine } = useSession();
  const form = useSchemaForm(emergencyCardSchema, child.emergencyCard ?? EMPTY_EMERGENCY_CARD);
  useFormDraft(form, draftKey, draft);

  async function saveCard(body: EmergencyCard): Promise<void> {
    await api.sendRequest(endpoints.updateEmergencyCard, { params: { childId: child.id }, body });
    await deleteDraft(database, draftKey);
    await syncEngine.requestSync();
  }

  return (
    <EditorScreen
      title={`${child.name}'s emergency card`}
      form={form}
      onSave={saveCard}
      onDiscard={() => deleteDraft(database, draftKey)}
    >
      <Text variant="secondary">
        Write for someone who has never met {child.name}. The photo, age, diagnoses and medications
        are added from the record.
      </Text>
      {TEXT_FIELDS.map(({ name, hint }) => (
        <TextField
          key={name}
          control={form.control}
          name={name}
          label={cardSectionLabels[name]}
          hint={hint}
          multiline
          isOptional
        />
      ))}
      <ContactFields control={form.control} />
    </EditorScreen>
  );
}

/** Edits the card of `childId`, which need not be the selected child. */
export function EmergencyCardEditorScreen(): ReactElement {
  const { childId = '' } = useLocalSearchParams<{ childId?: string }>();
  const child = useAccountState().children.find(({ id }) => id === childId);
  const draftKey = { childId, key: 'emergencyCard' };
  const draftQuery = useInitialDraft<EmergencyCard>(draftKey);

  if (!child?.isOwner || child.archived) return <NoAccessScreen />;
  return (
    <QueryScreen query={draftQuery}>
      {(draft) => <EmergencyCardEditor child={child} draftKey={draftKey} draft={draft} />}
    </QueryScreen>
  );
}
