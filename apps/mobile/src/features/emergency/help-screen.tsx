import { hasRight } from '@care/domain/memberships/rights';
import { useState, type ReactElement } from 'react';

import { EmergencyCardSection } from './emergency-card-section.tsx';
import { EmergencyNumbersScreen } from './emergency-numbers-screen.tsx';
import { useAccountState } from '../../session/account-context.ts';
import { ChipBar } from '../../ui/chip-bar.tsx';
import { Chip } from '../../ui/chip.tsx';
import { Section } from '../../ui/section.tsx';

/** The emergency numbers and the selected child's card. Another child's card is one tap away. */
export function HelpScreen(): ReactElement {
  const { children, selectedChildId } = useAccountState();
  const [childId, setChildId] = useState(selectedChildId);
  const permittedChildren = children.filter(({ rights }) => hasRight(rights, 'profile', 'view'));
  const child = permittedChildren.find(({ id }) => id === childId);

  return (
    <EmergencyNumbersScreen>
      {permittedChildren.length > 0 && (
        <Section title="Emergency card">
          {permittedChildren.some(({ id }) => id !== childId) && (
            <ChipBar>
              {permittedChildren.map(({ id, name }) => (
                <Chip
                  key={id}
                  label={name}
                  isSelected={id === childId}
                  onPress={() => setChildId(id)}
                />
              ))}
            </ChipBar>
          )}
          {child && <EmergencyCardSection key={child.id} child={child} />}
        </Section>
      )}
    </EmergencyNumbersScreen>
  );
}
