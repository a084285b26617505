import { getEndDate, type AccessGrant } from '@care/domain/memberships/membership';
import { NO_RIGHTS, OWNER_RIGHTS } from '@care/domain/memberships/rights';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';

import type { MembershipFormValues } from './membership-form.ts';
import { PresetInput, RightsInput } from './rights-input.tsx';
import { useSelectedChild } from '../../session/account-context.ts';
import { useToday } from '../../session/use-now.ts';
import { DateTimeField } from '../../ui/form/date-time-field.tsx';
import { Section } from '../../ui/section.tsx';

const UNLIMITED_GRANT: AccessGrant = { rights: OWNER_RIGHTS, expiresAt: null };

interface Props {
  control: Control<MembershipFormValues>;
  /** The most access that the fields offer. */
  maximumGrant?: AccessGrant;
}

export function AccessFields({ control, maximumGrant = UNLIMITED_GRANT }: Props): ReactElement {
  const { timeZone } = useSelectedChild();
  const today = useToday(timeZone);
  const { field } = useController({ control, name: 'rights' });
  const rightsProps = {
    rights: { ...NO_RIGHTS, ...field.value },
    maximumRights: maximumGrant.rights,
    onChange: field.onChange,
  };
  const maximumDate = maximumGrant.expiresAt
    ? getEndDate(maximumGrant.expiresAt, timeZone)
    : undefined;

  return (
    <>
      <PresetInput {...rightsProps} />
      <DateTimeField
        control={control}
        name="endDate"
        label="End date"
        hint="Access stops at the end of this day"
        mode="date"
        initialValue={today}
        minimumDate={today}
        maximumDate={maximumDate}
        isOptional={maximumDate === undefined}
      />
      <Section title="What they can see and do">
        <RightsInput {...rightsProps} />
      </Section>
    </>
  );
}
