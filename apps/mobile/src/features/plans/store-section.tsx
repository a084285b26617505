import type { PlanUsage } from '@care/domain/plans/endpoints';
import { storeLabels } from '@care/domain/plans/labels';
import { listPurchasablePlans, type ProductId } from '@care/domain/plans/products';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';

import { ProductCard } from './product-card.tsx';
import {
  purchaseSubscription,
  restoreSubscription,
  type PurchaseOutcome,
} from './purchase-flows.ts';
import { useAccountState } from '../../session/account-context.ts';
import { useSession, useSyncStatus } from '../../session/session-context.ts';
import { Button } from '../../ui/button.tsx';
import { Column } from '../../ui/layout.tsx';
import { Notice } from '../../ui/notice.tsx';
import { Sheet } from '../../ui/sheet.tsx';
import { Text } from '../../ui/text.tsx';
import { useAction } from '../../ui/use-action.ts';

/** Purchases need `usage`, which shows whether the other store already bills this account. */
export function StoreSection({ usage }: { usage: PlanUsage | undefined }): ReactElement {
  const session = useSession();
  const { purchases } = session.services;
  const { account } = useAccountState();
  const isOnline = useSyncStatus('isOnline');
  const pricesQuery = useQuery({
    queryKey: ['productPrices'],
    queryFn: () => purchases.getPrices(),
    enabled: isOnline,
  });
  const [outcome, setOutcome] = useState<PurchaseOutcome | null>(null);
  const [requestedProductId, setRequestedProductId] = useState<ProductId | null>(null);

  const purchaseAction = useAction(async (productId: ProductId) => {
    setRequestedProductId(productId);
    setOutcome(await purchaseSubscription(session, productId));
  });
  const restoreAction = useAction(async () => setOutcome(await restoreSubscription(session)));
  const manageAction = useAction(() => purchases.openSubscriptionSettings());

  const billingStore = usage?.entitlement?.store ?? purchases.store;
  const isBilledByOtherStore = billingStore !== purchases.store;
  const prices = pricesQuery.data ?? {};
  const hasPriceFailure = isOnline && !pricesQuery.isPending && Object.keys(prices).length === 0;
  const isDisabled = !isOnline || !usage || purchaseAction.isRunning || restoreAction.isRunning;

  return (
    <>
      {isBilledByOtherStore && (
        <Notice
          icon="store-outline"
          message={`You subscribed through ${storeLabels[billingStore]}. Change or cancel your plan there, so that you aren't charged twice.`}
        />
      )}
      {hasPriceFailure && (
        <Notice
          icon="store-outline"
          message={`We couldn't get prices from ${storeLabels[purchases.store]}.`}
        >
          <Button
            label="Get prices"
            isLoading={pricesQuery.isFetching}
            onPress={() => void pricesQuery.refetch()}
          />
        </Notice>
      )}
      {listPurchasablePlans(account).map((plan) => (
        <ProductCard
          key={plan}
          plan={plan}
          prices={isBilledByOtherStore ? {} : prices}
          currentProductId={usage?.entitlement?.productId}
          purchasingProductId={purchaseAction.isRunning ? requestedProductId : null}
          isDisabled={isDisabled}
          onPurchase={purchaseAction.run}
        />
      ))}
      <Column gap="none">
        <Button
          variant="text"
          label="Restore purchases"
          isLoading={restoreAction.isRunning}
          isDisabled={isDisabled}
          onPress={restoreAction.run}
        />
        {!isBilledByOtherStore && (
          <Button variant="text" label="Manage or cancel" onPress={manageAction.run} />
        )}
      </Column>
      {outcome && (
        <Sheet title={outcome.title} onDismiss={() => setOutcome(null)}>
          <Text>{outcome.message}</Text>
          <Button variant="filled" label="Done" onPress={() => setOutcome(null)} />
        </Sheet>
      )}
    </>
  );
}
