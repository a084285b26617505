import {
  listPermittedAreas,
  SUMMARY_HOUR_COUNTS,
  type CareSummary,
  type SummaryArea,
} from '@care/domain/care-summary/care-summary';
import type { ReactElement } from 'react';

import { Chip } from '../../ui/chip.tsx';
import { FieldFrame } from '../../ui/form/field-frame.tsx';
import { Row } from '../../ui/layout.tsx';
import { useTimeZoneHint } from '../children/use-time-zone-hint.ts';

const areaLabels: Record<SummaryArea, string> = {
  meds: 'Meds',
  calendar: 'Calendar',
  notes: 'Notes',
};

interface Props {
  summary: CareSummary;
  onChangeHourCount: (hourCount: number) => void;
  onToggleArea: (area: SummaryArea) => void;
}

export function SummaryOptions({ summary, onChangeHourCount, onToggleArea }: Props): ReactElement {
  const timeZoneHint = useTimeZoneHint();
  const permittedAreas = listPermittedAreas(summary.child);

  return (
    <>
      <FieldFrame label="How far back and ahead" hint={timeZoneHint}>
        <Row isWrapping>
          {SUMMARY_HOUR_COUNTS.map((hourCount) => (
            <Chip
              key={hourCount}
              label={`${hourCount} hours`}
              isSelected={hourCount === summary.period.hourCount}
              onPress={() => onChangeHourCount(hourCount)}
            />
          ))}
        </Row>
      </FieldFrame>
      {permittedAreas.length > 1 && (
        <FieldFrame label="What to include">
          <Row isWrapping>
            {permittedAreas.map((area) => (
              <Chip
                key={area}
                role="checkbox"
                label={areaLabels[area]}
                isSelected={summary.areas.includes(area)}
                onPress={() => onToggleArea(area)}
              />
            ))}
          </Row>
        </FieldFrame>
      )}
    </>
  );
}
