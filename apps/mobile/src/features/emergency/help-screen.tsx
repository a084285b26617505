import type { Child } from '@care/domain/children/child';
import { getSharedByLabel, listSameNamedChildren } from '@care/domain/memberships/labels';
import { hasRight } from '@care/domain/memberships/rights';
import { useState, type ReactElement } from 'react';

import { EmergencyCardSection } from './emergency-card-section.tsx';
import { EmergencyNumbersScreen } from './emergency-numbers-screen.tsx';
import { useAccountState } from '../../session/account-context.ts';
import { ChipBar } from '../../ui/chip-bar.tsx';
import { Chip } from '../../ui/chip.tsx';
import { Section } from '../../ui/section.tsx';

function getChildLabel(child: Child, children: Child[]): string {
  const isNameAmbiguous = listSameNamedChildren(child, children).length > 0;
  const sharedByLabel = isNameAmbiguous && getSharedByLabel(child, children);
  return sharedByLabel ? `${child.name} · ${sharedByLabel}` : child.name;
}

/** The emergency numbers and the selected child's card. Another child's card is one tap away. */
export function HelpScreen(): ReactElement {
  const { children, selectedChildId } = useAccountState();
  const [childId, setChildId] = useState(selectedChildId);
  // The selected child comes first, so that its chip is visible without scrolling.
  const permittedChildren = children
    .filter(({ rights }) => hasRight(rights, 'profile', 'view'))
    .sort(
      (first, second) =>
        Number(second.id === selectedChildId) - Number(first.id === selectedChildId),
    );
  const child = permittedChildren.find(({ id }) => id === childId);

  return (
    <EmergencyNumbersScreen>
      {permittedChildren.length > 0 && (
        <Section title="Emergency card">
          {permittedChildren.some(({ id }) => id !== childId) && (
            <ChipBar>
              {permittedChildren.map((permittedChild) => (
                <Chip
                  key={permittedChild.id}
                  label={getChildLabel(permittedChild, children)}
                  isSelected={permittedChild.id === childId}
                  onPress={() => setChildId(permittedChild.id)}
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
