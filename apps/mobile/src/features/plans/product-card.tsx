import { billingPeriodLabels, planLabels } from '@care/domain/plans/labels';
import { BILLING_PERIODS, type PaidPlan, type ProductId } from '@care/domain/plans/products';
import type { ReactElement } from 'react';

import { FeatureList } from './feature-list.tsx';
import type { ProductPrices } from '../../services/purchase-service.ts';
import { Badge } from '../../ui/badge.tsx';
import { Button } from '../../ui/button.tsx';
import { Card } from '../../ui/card.tsx';
import { Text } from '../../ui/text.tsx';

interface Props {
  plan: PaidPlan;
  /** A product without a price cannot be bought. */
  prices: ProductPrices;
  currentProductId: ProductId | undefined;
  purchasingProductId: ProductId | null;
  isDisabled: boolean;
  onPurchase: (productId: ProductId) => void;
}

export function ProductCard({
  plan,
  prices,
  currentProductId,
  purchasingProductId,
  isDisabled,
  onPurchase,
}: Props): ReactElement {
  return (
    <Card>
      <Text variant="heading" role="heading">
        {planLabels[plan]}
      </Text>
      <FeatureList plan={plan} />
      {BILLING_PERIODS.map((period) => {
        const productId: ProductId = `${plan}_${period}`;
        const price = prices[productId];
        if (!price) return null;

        const priceText = `${price} ${billingPeriodLabels[period]}`;
        return productId === currentProductId ? (
          <Badge key={period} tone="positive" icon="check" label={`Subscribed: ${priceText}`} />
        ) : (
          <Button
            key={period}
            label={`Subscribe for ${priceText}`}
            accessibilityLabel={`${planLabels[plan]}: Subscribe for ${priceText}`}
            isLoading={productId === purchasingProductId}
            isDisabled={isDisabled}
            onPress={() => onPurchase(productId)}
          />
        );
      })}
    </Card>
  );
}
