import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/states/Banner';
import { Skeleton, SkeletonBlock } from '@/components/states/Skeleton';
import { AppText } from '@/components/ui/AppText';
import { useServices } from '@/contexts/ServicesContext';
import { PLANS, STORE_NAMES } from '@/domain/billing';
import { RADII, TEXT_VARIANTS } from '@/lib/theme';

import { CurrentPlanRow, PLAN_ROW_HEIGHT, PlanOption } from './PlanOption';
import type { Checkout } from './useCheckout';

/** Reserved for the longest terms, so that selecting a plan moves nothing. */
const TERMS_HEIGHT = 3 * TEXT_VARIANTS.caption.lineHeight;

export function PlanList({ checkout }: { checkout: Checkout }): ReactNode {
  const { currentPlan } = checkout;
  return (
    <View style={styles.list}>
      {currentPlan && <CurrentPlanRow plan={currentPlan} />}
      {currentPlan !== 'lifetime' && <Offers checkout={checkout} />}
    </View>
  );
}

function Offers({ checkout }: { checkout: Checkout }): ReactNode {
  const { t } = useTranslation('paywall');
  const { billing } = useServices();
  const { selectedProduct } = checkout;

  if (checkout.hasProductsError) {
    return (
      <Banner
        icon="cloud-off-outline"
        title={t('pricesFailed.title')}
        message={t('pricesFailed.message')}
      />
    );
  }
  if (!selectedProduct) {
    return (
      <Skeleton style={styles.list}>
        {PLANS.map((plan) => (
          <SkeletonBlock key={plan} height={PLAN_ROW_HEIGHT} radius={RADII.card} />
        ))}
        <View style={styles.terms} />
      </Skeleton>
    );
  }
  return (
    <>
      <View role="radiogroup" style={styles.list}>
        {checkout.products.map((product) => (
          <PlanOption
            key={product.id}
            product={product}
            isSelected={product === selectedProduct}
            isDisabled={checkout.isPurchasing || checkout.notice === 'unconfirmed'}
            onSelect={checkout.selectPlan}
          />
        ))}
      </View>
      <AppText variant="caption" color="textSecondary" align="center" style={styles.terms}>
        {t(checkout.currentPlan ? 'upgradeTerms' : `plans.${selectedProduct.id}.terms`, {
          price: selectedProduct.displayPrice,
          store: STORE_NAMES[billing.store],
        })}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  list: { gap: 10 },
  terms: { minHeight: TERMS_HEIGHT },
});
