import { endpoints } from '@care/domain/api/endpoints';
import type { ReactElement } from 'react';

import { useAccountState } from '../../session/account-context.ts';
import { useSession } from '../../session/session-context.ts';
import { EditorScreen } from '../../ui/form/editor-screen.tsx';
import { TextField } from '../../ui/form/text-field.tsx';
import { useSchemaForm } from '../../ui/form/use-schema-form.ts';

export function DisplayNameEditorScreen(): ReactElement {
  const { api, syncEngine } = useSession();
  const { account } = useAccountState();
  const form = useSchemaForm(endpoints.setDisplayName.body, {
    displayName: account.displayName ?? '',
  });

  async function saveDisplayName(body: { displayName: string }): Promise<void> {
    await api.sendRequest(endpoints.setDisplayName, { body });
    await syncEngine.requestSync();
  }

  return (
    <EditorScreen title="Change your name" form={form} onSave={saveDisplayName}>
      <TextField
        control={form.control}
        name="displayName"
        label="Your name"
        hint="Your care circles see this beside the notes and doses that you record."
        autoCapitalize="words"
        autoComplete="name"
        autoFocus
      />
    </EditorScreen>
  );
}
