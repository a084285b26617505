import { formatCount } from '@care/domain/text/format-count';
import type { ReactElement } from 'react';

import type { SeriesScope } from './save-event.ts';
import { Button } from '../../ui/button.tsx';
import { Column } from '../../ui/layout.tsx';
import { Sheet } from '../../ui/sheet.tsx';
import { Text } from '../../ui/text.tsx';
import { useSubmitAction } from '../../ui/use-submit-action.tsx';

interface Props {
  title: string;
  followingCount: number;
  isDestructive?: boolean;
  onSelect: (scope: SeriesScope) => Promise<void>;
  onDismiss: () => void;
}

export function SeriesScopeSheet({
  title,
  followingCount,
  isDestructive,
  onSelect,
  onDismiss,
}: Props): ReactElement {
  const selectAction = useSubmitAction(onSelect);
  const buttonProps = {
    variant: isDestructive ? 'destructive' : 'tonal',
    isDisabled: selectAction.isRunning,
  } as const;

  return (
    <Sheet title={title} onDismiss={onDismiss}>
      <Text>It repeats {formatCount(followingCount, 'more time')} after this one.</Text>
      {selectAction.errorNotice}
      <Column>
        <Button
          {...buttonProps}
          label="Only this one"
          onPress={() => selectAction.run('thisEvent')}
        />
        <Button
          {...buttonProps}
          label="This and the following"
          onPress={() => selectAction.run('thisAndFollowing')}
        />
        <Button variant="text" label="Cancel" onPress={onDismiss} />
      </Column>
    </Sheet>
  );
}
