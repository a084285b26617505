import { useState, type ReactElement, type ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';

import type { MedicationFormValues } from './medication-form.ts';
import { TimingFields } from './timing-fields.tsx';
import { Chip } from '../../ui/chip.tsx';
import { DateTimeField } from '../../ui/form/date-time-field.tsx';
import { FieldFrame } from '../../ui/form/field-frame.tsx';
import { NumberField } from '../../ui/form/number-field.tsx';
import { TextField } from '../../ui/form/text-field.tsx';
import { Row } from '../../ui/layout.tsx';
import { MedicationNameField } from '../interactions/medication-name-field.tsx';

const COMMON_UNITS = ['mg', 'mL', 'mcg'];

function UnitField({ control }: { control: Control<MedicationFormValues> }): ReactElement {
  const { field } = useController({ control, name: 'unit' });
  const [hasChosenOther, setHasChosenOther] = useState(false);
  const isOther = hasChosenOther || !COMMON_UNITS.includes(field.value);

  function selectUnit(unit: string): void {
    setHasChosenOther(unit === '');
    field.onChange(unit);
  }

  return (
    <>
      <FieldFrame label="Unit">
        <Row isWrapping>
          {COMMON_UNITS.map((unit) => (
            <Chip
              key={unit}
              label={unit}
              isSelected={!isOther && unit === field.value}
              onPress={() => selectUnit(unit)}
            />
          ))}
          <Chip label="Other" isSelected={isOther} onPress={() => selectUnit('')} />
        </Row>
      </FieldFrame>
      {isOther && (
        <TextField
          control={control}
          name="unit"
          label="Other unit"
          hint="Such as tablets, drops or puffs"
          autoCapitalize="none"
        />
      )}
    </>
  );
}

interface Props {
  control: Control<MedicationFormValues>;
  showsStartDate: boolean;
  showsEndDate: boolean;
  /** Shown after the fields that make up the schedule. */
  children?: ReactNode;
}

export function MedicationFields({
  control,
  showsStartDate,
  showsEndDate,
  children,
}: Props): ReactElement {
  return (
    <>
      <MedicationNameField control={control} name="name" />
      <NumberField control={control} name="dose" label="Dose" hint="The amount given each time" />
      <UnitField control={control} />
      <TextField
        control={control}
        name="strength"
        label="Strength"
        hint="As printed on the label"
        autoCapitalize="none"
        isOptional
      />
      <TimingFields control={control} />
      {children}
      <TextField
        control={control}
        name="instructions"
        label="Instructions"
        hint="Shown with every dose, such as “with breakfast”"
        isOptional
        multiline
        isCompact
      />
      <NumberField
        control={control}
        name="unitsPerDose"
        label="Tablets, capsules or mL in each dose"
        hint="For counting the supply"
        isOptional
      />
      {showsStartDate && (
        <DateTimeField control={control} name="startDate" mode="date" label="Start date" />
      )}
      {showsEndDate && (
        <DateTimeField control={control} name="endDate" mode="date" label="Last day" isOptional />
      )}
      <TextField
        control={control}
        name="prescriber"
        label="Prescriber"
        autoCapitalize="words"
        isOptional
      />
    </>
  );
}
