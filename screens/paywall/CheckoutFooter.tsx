import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LegalLinks } from '@/components/account/LegalLinks';
import { Button } from '@/components/ui/Button';
import { SPACING } from '@/lib/theme';

import { CheckoutNotice } from './CheckoutNotice';
import type { Checkout } from './useCheckout';

interface CheckoutFooterProps {
  checkout: Checkout;
  onClose: () => void;
}

export function CheckoutFooter({ checkout, onClose }: CheckoutFooterProps): ReactNode {
  const { t } = useTranslation('paywall');
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, SPACING.xs);
  return (
    <View style={[styles.footer, { paddingBottom }]}>
      <View style={styles.action}>
        {checkout.notice && <CheckoutNotice kind={checkout.notice} />}
        <PrimaryButton checkout={checkout} onClose={onClose} />
      </View>
      <View style={styles.links}>
        {checkout.currentPlan === null && (
          <Button
            variant="plain"
            title={t('restore')}
            isLoading={checkout.isRestoring}
            disabled={checkout.isPurchasing}
            onPress={checkout.restorePurchases}
          />
        )}
        <LegalLinks />
      </View>
    </View>
  );
}

function PrimaryButton({ checkout, onClose }: CheckoutFooterProps): ReactNode {
  const { t } = useTranslation(['paywall', 'common']);
  const product = checkout.selectedProduct;

  if (checkout.currentPlan === 'lifetime') {
    return <Button title={t('common:actions.done')} onPress={onClose} />;
  }
  if (checkout.hasProductsError) {
    return <Button title={t('common:actions.retry')} onPress={checkout.reloadProducts} />;
  }
  if (!product) return <Button title={t('common:actions.continue')} disabled />;

  const purchaseTitle = t(`plans.${product.id}.action`, { price: product.displayPrice });
  return (
    <Button
      title={checkout.notice === 'unconfirmed' ? t('activate') : purchaseTitle}
      isLoading={checkout.isPurchasing}
      disabled={checkout.isRestoring}
      onPress={() => checkout.purchasePlan(product.id)}
    />
  );
}

const styles = StyleSheet.create({
  footer: { gap: SPACING.xs, paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
  action: { gap: SPACING.md },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.lg,
  },
});
