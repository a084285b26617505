import { endpoints } from '@care/domain/api/endpoints';
import { getTimeZoneLabel } from '@care/domain/time/format';
import { ONTARIO_TIME_ZONE } from '@care/domain/time/time-zones';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import {
  childFormSchema,
  ChildProfileFields,
  type ChildFormValues,
} from './child-profile-fields.tsx';
import { useSelectedChild } from '../../session/account-context.ts';
import { useSession } from '../../session/session-context.ts';
import { ChoiceField } from '../../ui/form/choice-field.tsx';
import { EditorScreen } from '../../ui/form/editor-screen.tsx';
import { useSchemaForm } from '../../ui/form/use-schema-form.ts';
import { NoAccessScreen } from '../../ui/no-access-screen.tsx';
import { TimeZoneChangeNotice } from '../medications/time-zone-change-notice.tsx';

const NORTHWESTERN_ONTARIO_TIME_ZONE = 'America/Winnipeg';

export function ChildEditorScreen(): ReactElement {
  const { api, services, syncEngine } = useSession();
  const { id, name, timeZone, birthDate, diagnoses, school, notes, isOwner } = useSelectedChild();
  const form = useSchemaForm(childFormSchema, {
    name,
    timeZone,
    birthDate,
    diagnoses,
    school,
    notes,
    displayName: null,
  });
  const newTimeZone = useWatch({ control: form.control, name: 'timeZone' });
  const timeZones = new Set([
    ONTARIO_TIME_ZONE,
    NORTHWESTERN_ONTARIO_TIME_ZONE,
    timeZone,
    services.getDeviceTimeZone(),
  ]);

  async function saveProfile(body: ChildFormValues): Promise<void> {
    await api.sendRequest(endpoints.updateChild, { params: { childId: id }, body });
    await syncEngine.requestSync();
  }

  if (!isOwner) return <NoAccessScreen />;
  return (
    <EditorScreen title="Edit profile" form={form} onSave={saveProfile}>
      <ChildProfileFields control={form.control} />
      <ChoiceField
        control={form.control}
        name="timeZone"
        label="Time zone"
        hint="Doses and notes follow this clock on every phone"
        choices={[...timeZones].map((value) => ({ value, label: getTimeZoneLabel(value) }))}
      />
      {newTimeZone !== timeZone && <TimeZoneChangeNotice newTimeZone={newTimeZone} />}
    </EditorScreen>
  );
}
