import {
  areaLabels,
  describeRight,
  levelLabels,
  presetLabels,
} from '@care/domain/memberships/labels';
import { findPreset, presetRights, PRESETS } from '@care/domain/memberships/presets';
import {
  areaLevels,
  AREAS,
  hasAllRights,
  hasRight,
  type Area,
  type Rights,
} from '@care/domain/memberships/rights';
import type { ReactElement } from 'react';

import { ListCard } from '../../ui/card.tsx';
import { Chip } from '../../ui/chip.tsx';
import { FieldFrame } from '../../ui/form/field-frame.tsx';
import { Column, Row } from '../../ui/layout.tsx';

interface Props {
  rights: Rights;
  /** A choice that exceeds these rights is absent. */
  maximumRights: Rights;
  onChange: (rights: Rights) => void;
}

export function PresetInput({ rights, maximumRights, onChange }: Props): ReactElement {
  const selectedPreset = findPreset(rights);
  const presets = PRESETS.filter((preset) => hasAllRights(maximumRights, presetRights[preset]));

  return (
    <FieldFrame
      label="Role"
      hint={selectedPreset ? 'You can adjust each area below' : 'Custom access, as set below'}
    >
      <Row isWrapping>
        {presets.map((preset) => (
          <Chip
            key={preset}
            label={presetLabels[preset]}
            isSelected={preset === selectedPreset}
            onPress={() => onChange(presetRights[preset])}
          />
        ))}
      </Row>
    </FieldFrame>
  );
}

function LevelInput({
  area,
  rights,
  maximumRights,
  onChange,
}: Props & { area: Area }): ReactElement {
  const levels = areaLevels[area].filter((level) => hasRight(maximumRights, area, level));

  return (
    <Column isPadded>
      <FieldFrame label={areaLabels[area]} hint={describeRight(area, rights[area])}>
        <Row isWrapping>
          {levels.map((level) => (
            <Chip
              key={level}
              label={levelLabels[level]}
              accessibilityLabel={`${areaLabels[area]}: ${levelLabels[level]}`}
              isSelected={level === rights[area]}
              onPress={() => onChange({ ...rights, [area]: level })}
            />
          ))}
        </Row>
      </FieldFrame>
    </Column>
  );
}

export function RightsInput(props: Props): ReactElement {
  return (
    <ListCard>
      {AREAS.map((area) => (
        <LevelInput key={area} area={area} {...props} />
      ))}
    </ListCard>
  );
}
