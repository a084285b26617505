import { endpoints } from '@care/domain/api/endpoints';
import { aiReportSchema, type AiReport } from '@care/domain/assistant/ai-report';
import type { ReactElement } from 'react';

import { useSelectedChild } from '../../session/account-context.ts';
import { useSession } from '../../session/session-context.ts';
import { Button } from '../../ui/button.tsx';
import { ChoiceField } from '../../ui/form/choice-field.tsx';
import { useSchemaForm } from '../../ui/form/use-schema-form.ts';
import { Sheet } from '../../ui/sheet.tsx';
import { Text } from '../../ui/text.tsx';
import { showToast } from '../../ui/toast.tsx';
import { useSubmitAction } from '../../ui/use-submit-action.tsx';

const reasonSchema = aiReportSchema.pick(['reason']);

const REASON_CHOICES: { value: AiReport['reason']; label: string }[] = [
  { value: 'inaccurate', label: 'Wrong' },
  { value: 'unsafe', label: 'Unsafe' },
  { value: 'offensive', label: 'Offensive' },
  { value: 'other', label: 'Something else' },
];

interface Props {
  output: Omit<AiReport, 'reason'>;
  onDismiss: () => void;
}

export function AiReportSheet({ output, onDismiss }: Props): ReactElement {
  const { api } = useSession();
  const { id: childId } = useSelectedChild();
  const form = useSchemaForm(reasonSchema, { reason: 'inaccurate' });
  const reportAction = useSubmitAction(
    form.handleSubmit(async ({ reason }) => {
      await api.sendRequest(endpoints.reportAiOutput, {
        params: { childId },
        body: { ...output, reason },
      });
      showToast('Report sent. Thank you.');
      onDismiss();
    }),
  );

  return (
    <Sheet title="Report this text" onDismiss={onDismiss}>
      <ChoiceField
        control={form.control}
        name="reason"
        label="What is the problem?"
        choices={REASON_CHOICES}
      />
      <Text variant="secondary">
        Our team will be able to read this AI text, including any details about your child that it
        mentions.
      </Text>
      {reportAction.errorNotice}
      <Button
        variant="filled"
        label="Send report"
        isLoading={reportAction.isRunning}
        onPress={reportAction.run}
      />
    </Sheet>
  );
}
