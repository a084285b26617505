import type { ReactElement } from 'react';

import { Chip } from '../../ui/chip.tsx';
import { FieldFrame } from '../../ui/form/field-frame.tsx';
import { Row } from '../../ui/layout.tsx';

interface Props<Value> {
  label?: string;
  choices: readonly Value[];
  /** Without it, each choice is a button that acts at once. */
  selectedChoice?: Value | null;
  onPress: (choice: Value) => void;
  formatLabel?: (choice: Value) => string;
  formatAccessibilityLabel?: (choice: Value) => string;
}

export function ChoiceGroup<Value extends string | number>({
  label,
  choices,
  selectedChoice,
  onPress,
  formatLabel = String,
  formatAccessibilityLabel = formatLabel,
}: Props<Value>): ReactElement {
  return (
    <FieldFrame label={label}>
      <Row isWrapping>
        {choices.map((choice) => (
          <Chip
            key={choice}
            role={selectedChoice === undefined ? 'button' : 'radio'}
            label={formatLabel(choice)}
            accessibilityLabel={formatAccessibilityLabel(choice)}
            isSelected={choice === selectedChoice}
            onPress={() => onPress(choice)}
          />
        ))}
      </Row>
    </FieldFrame>
  );
}
