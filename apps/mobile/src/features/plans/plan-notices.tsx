import { formatBytes } from '@care/domain/bytes/format-bytes';
import { formatChildLimit, planLabels } from '@care/domain/plans/labels';
import { planLimits, type Plan } from '@care/domain/plans/plan';
import { formatCount } from '@care/domain/text/format-count';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { ActiveChildrenSheet } from './active-children-sheet.tsx';
import { useAccountState } from '../../session/account-context.ts';
import { Button } from '../../ui/button.tsx';
import { Notice } from '../../ui/notice.tsx';

function describeLimit(limit: string | undefined, plan: Plan): string | null {
  const { monthlyAiRequestCount, storageBytes } = planLimits[plan];
  const subject = `The ${planLabels[plan]} plan`;
  switch (limit) {
    case 'children':
      return `${subject} covers ${formatChildLimit(plan)}.`;
    case 'assistant':
      return `${subject} includes ${formatCount(monthlyAiRequestCount, 'assistant request')} a month.`;
    case 'storage':
      return `${subject} holds ${formatBytes(storageBytes)} in the vault.`;
    case 'insights':
      return 'Insights over more than 3 months come with Core and Pro.';
    case 'briefs':
      return 'Appointment briefs come with Core and Pro.';
    default:
      return null;
  }
}

/** Explains the limit that the route's `limit` parameter names, until the plan changes. */
export function LimitNotice(): ReactElement | null {
  const { limit } = useLocalSearchParams<{ limit?: string }>();
  const { account, children, selectedChildId } = useAccountState();
  const [initialPlan] = useState(account.plan);

  const isSharedChildLimit =
    limit !== 'children' && children.some(({ id, isOwner }) => id === selectedChildId && !isOwner);
  const title = describeLimit(limit, account.plan);
  if (!title || isSharedChildLimit || account.plan !== initialPlan) return null;

  const message =
    account.plan === 'pro' ? 'Pro is our largest plan.' : 'Choose a plan below for more.';
  return <Notice tone="positive" icon="information-outline" title={title} message={message} />;
}

export function SharedChildNotice(): ReactElement | null {
  const { children, selectedChildId } = useAccountState();
  const sharedChildren = children.filter(({ isOwner }) => !isOwner);
  const child = sharedChildren.find(({ id }) => id === selectedChildId) ?? sharedChildren[0];
  if (!child) return null;

  return (
    <Notice
      icon="account-group-outline"
      title="A shared record follows its owner's plan"
      message={`${child.name}'s record is on ${planLabels[child.plan]}, at no cost to you. A plan that you buy covers only the children that you add.`}
    />
  );
}

export function ArchivedChildrenNotice(): ReactElement | null {
  const { account, children } = useAccountState();
  const [isChoosing, setIsChoosing] = useState(false);
  const archivedChildren = children.filter(({ isOwner, archived }) => isOwner && archived);
  if (archivedChildren.length === 0) return null;

  return (
    <>
      <Notice
        tone="caution"
        icon="lock-outline"
        title={`Read-only: ${archivedChildren.map(({ name }) => name).join(', ')}`}
        message={`Your plan covers ${formatChildLimit(account.plan)}. Nothing was deleted. Choose who stays active, or move to a larger plan.`}
      >
        <Button label="Choose who stays active" onPress={() => setIsChoosing(true)} />
      </Notice>
      {isChoosing && <ActiveChildrenSheet onDismiss={() => setIsChoosing(false)} />}
    </>
  );
}
