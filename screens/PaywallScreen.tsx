import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Screen } from '@/components/layout/Screen';
import { IconButton } from '@/components/ui/IconButton';
import { useHasLargeText } from '@/components/ui/useHasLargeText';
import { useEntitlement } from '@/hooks/billing/useEntitlement';
import type { RootScreenProps } from '@/lib/routes';
import { SPACING } from '@/lib/theme';

import { BenefitList } from './paywall/BenefitList';
import { CheckoutFooter } from './paywall/CheckoutFooter';
import { Glow } from './paywall/Glow';
import { PaywallHeader } from './paywall/PaywallHeader';
import { PlanList } from './paywall/PlanList';
import { useCheckout } from './paywall/useCheckout';
import { useCloseOnUnlock } from './paywall/useCloseOnUnlock';

export function PaywallScreen({ navigation, route }: RootScreenProps<'Paywall'>): ReactNode {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const entitlement = useEntitlement();
  const [initialPlan] = useState(entitlement?.source);
  // After a first purchase the offer stays as it is while the screen slides away.
  const checkout = useCheckout(initialPlan ? entitlement : null);
  useCloseOnUnlock(initialPlan, entitlement?.source);

  function closePaywall(): void {
    navigation.goBack();
  }

  // With large text the footer scrolls, since it would otherwise cover the plans and their terms.
  const footer = <CheckoutFooter checkout={checkout} onClose={closePaywall} />;

  return (
    <Screen>
      <Glow />
      <View style={styles.body}>
        <IconButton
          icon="close"
          label={t('actions.close')}
          onPress={closePaywall}
          style={styles.closeButton}
        />
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.page}>
          <View style={styles.content}>
            <PaywallHeader
              featureName={route.params?.featureName}
              isPremium={checkout.currentPlan !== null}
            />
            <BenefitList />
            <PlanList checkout={checkout} />
          </View>
          {hasLargeText && footer}
        </ScrollView>
      </View>
      {!hasLargeText && footer}
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  closeButton: { position: 'absolute', top: SPACING.sm, right: SPACING.lg, zIndex: 1 },
  page: { flexGrow: 1 },
  content: {
    flexGrow: 1,
    gap: 20,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
});
