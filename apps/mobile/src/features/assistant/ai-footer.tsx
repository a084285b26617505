import { AI_FOOTER_TEXT, type AiReport } from '@care/domain/assistant/ai-report';
import { useState, type ReactElement } from 'react';

import { AiReportSheet } from './ai-report-sheet.tsx';
import { Button } from '../../ui/button.tsx';
import { Icon } from '../../ui/icon.tsx';
import { Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';
import { WrappingCell } from '../../ui/wrapping-cell.tsx';

/** Goes below every AI output. `content` is the text that a report sends. */
export function AiFooter(output: Omit<AiReport, 'reason'>): ReactElement {
  const [isReporting, setIsReporting] = useState(false);

  return (
    <Row gap="tiny" isWrapping>
      <WrappingCell>
        <Row gap="tiny">
          <Icon name="creation-outline" size="small" />
          <Text variant="secondary">{AI_FOOTER_TEXT}</Text>
        </Row>
      </WrappingCell>
      <Button
        variant="text"
        label="Report"
        accessibilityLabel="Report this AI text"
        onPress={() => setIsReporting(true)}
      />
      {isReporting && <AiReportSheet output={output} onDismiss={() => setIsReporting(false)} />}
    </Row>
  );
}
