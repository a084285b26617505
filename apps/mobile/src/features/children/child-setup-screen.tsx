import { endpoints } from '@care/domain/api/endpoints';
import { router } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';

import {
  childFormSchema,
  ChildProfileFields,
  type ChildFormValues,
} from './child-profile-fields.tsx';
import { hasErrorCode } from '../../api/request-error.ts';
import { selectChild, useAccountState } from '../../session/account-context.ts';
import { useSession } from '../../session/session-context.ts';
import { EditorScreen } from '../../ui/form/editor-screen.tsx';
import { TextField } from '../../ui/form/text-field.tsx';
import { useSchemaForm } from '../../ui/form/use-schema-form.ts';
import { showToast } from '../../ui/toast.tsx';
import { useAction } from '../../ui/use-action.ts';
import { AvatarPicker } from '../avatars/avatar-picker.tsx';
import { uploadAvatar } from '../avatars/upload-avatar.ts';
import { SettingsButton } from '../settings/settings-button.tsx';

interface Props {
  /** No screen lies below this one. */
  isFirstRun?: boolean;
  /** Shown above the fields. */
  notices?: ReactNode;
}

export function ChildSetupScreen({ isFirstRun = false, notices }: Props): ReactElement {
  const session = useSession();
  const { api, services, syncEngine } = session;
  const { account, children } = useAccountState();
  const [childId] = useState(services.generateId);
  const [needsDisplayName] = useState(account.displayName === null);
  const [avatarBase64, setAvatarBase64] = useState<string | null>(null);
  const form = useSchemaForm(childFormSchema, {
    name: '',
    timeZone: services.getDeviceTimeZone(),
    birthDate: null,
    diagnoses: [],
    school: null,
    notes: null,
    displayName: null,
  });

  // It continues after this screen closes, and its failure does not undo the child.
  const uploadAction = useAction(uploadAvatar, () =>
    showToast("The photo didn't upload. You can add it in Child profile."),
  );

  async function createChild({ displayName, ...profile }: ChildFormValues): Promise<'keepOpen'> {
    try {
      if (displayName) await api.sendRequest(endpoints.setDisplayName, { body: { displayName } });
      await api.sendRequest(endpoints.createChild, { body: { ...profile, id: childId } });
      if (avatarBase64) uploadAction.run(session, childId, avatarBase64);
      await selectChild(session, childId);
      await syncEngine.requestSync();
    } catch (error) {
      if (!hasErrorCode(error, 'PLAN_LIMIT_REACHED')) throw error;
      router.navigate('/plans?limit=children');
    }
    // The editor closes when a sync has stored the child.
    return 'keepOpen';
  }

  return (
    <EditorScreen
      title={isFirstRun ? 'Tell us about your child' : 'Add a child'}
      form={form}
      onSave={createChild}
      isFinished={children.some(({ id }) => id === childId)}
      navigation={isFirstRun ? 'none' : 'close'}
      headerActions={isFirstRun && <SettingsButton />}
    >
      {notices}
      {needsDisplayName && (
        <TextField
          control={form.control}
          name="displayName"
          label="Your own name"
          hint="Shown beside what you write"
          autoCapitalize="words"
          isOptional
        />
      )}
      <AvatarPicker avatarBase64={avatarBase64} onChange={setAvatarBase64} />
      <ChildProfileFields control={form.control} />
    </EditorScreen>
  );
}
