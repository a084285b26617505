import { NOTE_CATEGORIES } from '@care/domain/notes/care-note';
import { categoryLabels } from '@care/domain/notes/labels';
import { formatDate } from '@care/domain/time/format';
import { useState, type ReactElement } from 'react';

import { categoryIcons } from './note-icons.ts';
import type { NoteFilter } from './queries.ts';
import { Button } from '../../ui/button.tsx';
import { ChipBar } from '../../ui/chip-bar.tsx';
import { Chip } from '../../ui/chip.tsx';
import { DateTimeInput } from '../../ui/date-time-input.tsx';
import { FieldFrame } from '../../ui/form/field-frame.tsx';
import { Column } from '../../ui/layout.tsx';
import { SearchInput } from '../../ui/search-input.tsx';
import { Sheet } from '../../ui/sheet.tsx';
import { useAppTheme } from '../../ui/theme.ts';

interface Props {
  filter: NoteFilter;
  onChange: (changes: NoteFilter) => void;
}

function describeDates({ startDate, endDate }: NoteFilter): string {
  if (startDate && endDate) return `${formatDate(startDate)} to ${formatDate(endDate)}`;
  if (startDate) return `From ${formatDate(startDate)}`;
  return endDate ? `Until ${formatDate(endDate)}` : 'Any date';
}

function DateFilterSheet({
  filter: { startDate = null, endDate = null },
  onChange,
  onDismiss,
}: Props & { onDismiss: () => void }): ReactElement {
  return (
    <Sheet title="Filter by date" onDismiss={onDismiss}>
      <FieldFrame label="From">
        <DateTimeInput
          label="From"
          mode="date"
          value={startDate}
          maximumDate={endDate ?? undefined}
          onChange={(date) => onChange({ startDate: date })}
          onClear={() => onChange({ startDate: null })}
        />
      </FieldFrame>
      <FieldFrame label="To">
        <DateTimeInput
          label="To"
          mode="date"
          value={endDate}
          minimumDate={startDate ?? undefined}
          onChange={(date) => onChange({ endDate: date })}
          onClear={() => onChange({ endDate: null })}
        />
      </FieldFrame>
      <Button variant="filled" label="Show notes" onPress={onDismiss} />
    </Sheet>
  );
}

export function NoteFilterBar({ filter, onChange }: Props): ReactElement {
  const { categoryColors } = useAppTheme();
  const [isDateSheetOpen, setIsDateSheetOpen] = useState(false);

  return (
    <Column>
      <SearchInput
        label="Search notes"
        value={filter.searchText ?? ''}
        onChangeText={(searchText) => onChange({ searchText })}
      />
      <ChipBar>
        <Chip
          role="button"
          icon="calendar-blank-outline"
          label={describeDates(filter)}
          isSelected={Boolean(filter.startDate ?? filter.endDate)}
          onPress={() => setIsDateSheetOpen(true)}
        />
        {NOTE_CATEGORIES.map((category) => (
          <Chip
            key={category}
            label={categoryLabels[category]}
            icon={categoryIcons[category]}
            iconColor={categoryColors[category]}
            isSelected={category === filter.category}
            onPress={() => onChange({ category: category === filter.category ? null : category })}
          />
        ))}
      </ChipBar>
      {isDateSheetOpen && (
        <DateFilterSheet
          filter={filter}
          onChange={onChange}
          onDismiss={() => setIsDateSheetOpen(false)}
        />
      )}
    </Column>
  );
}
