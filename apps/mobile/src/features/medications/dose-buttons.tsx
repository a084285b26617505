import type { DoseLog } from '@care/domain/medications/dose-log';
import type { Dose } from '@care/domain/medications/doses';
import type { ReactElement } from 'react';

import { Button } from '../../ui/button.tsx';
import { Row } from '../../ui/layout.tsx';

const takenLabels = {
  due: 'Taken',
  missed: 'Taken',
  skipped: 'Taken after all',
  taken: 'I gave it too',
};

interface Props {
  dose: Dose;
  timingText: string;
  onRecord: (status: DoseLog['status']) => void;
}

/** Taken and Skipped or, once the dose has a log, a quieter button that adds a `taken` log. */
export function DoseButtons({ dose, timingText, onRecord }: Props): ReactElement {
  const isUnrecorded = dose.doseLogs.length === 0;
  const doseName = `${dose.medication.name}, ${timingText}`;

  return (
    <Row isWrapping>
      <Button
        {...(isUnrecorded ? { icon: 'check', isFlexible: true } : { variant: 'text' })}
        label={takenLabels[dose.status]}
        accessibilityLabel={`${takenLabels[dose.status]}: ${doseName}`}
        onPress={() => onRecord('taken')}
      />
      {isUnrecorded && (
        <Button
          variant="text"
          label="Skipped"
          accessibilityLabel={`Skipped: ${doseName}`}
          isFlexible
          onPress={() => onRecord('skipped')}
        />
      )}
    </Row>
  );
}
