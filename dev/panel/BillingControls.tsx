import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ChipRow } from '@/components/ui/ChipRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useEntitlement } from '@/hooks/billing/useEntitlement';
import { capitalizeFirst } from '@/lib/formatters';
import { SPACING } from '@/lib/theme';

import { FAKE_OUTCOMES, type FakeBilling, type FakeOutcome } from '../fakes/billing';

const OUTCOME_OPTIONS = FAKE_OUTCOMES.map((value) => ({ value, label: capitalizeFirst(value) }));

export function BillingControls({ billing }: { billing: FakeBilling }): ReactNode {
  const [outcome, setOutcome] = useState(billing.getOutcome);
  const plan = useEntitlement()?.source ?? 'free';

  function selectOutcome(nextOutcome: FakeOutcome): void {
    billing.setOutcome(nextOutcome);
    setOutcome(nextOutcome);
  }

  return (
    <View>
      <SectionHeader title="Purchase outcome" detail={`Current plan: ${plan}`} />
      <View style={styles.outcomes}>
        <ChipRow options={OUTCOME_OPTIONS} selectedValue={outcome} onSelect={selectOutcome} />
      </View>
      <View style={styles.actions}>
        <Button
          variant="secondary"
          title="Approve pending purchase"
          onPress={billing.approvePendingPurchase}
        />
        <Button variant="secondary" title="Lapse Premium" onPress={billing.lapsePurchases} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  outcomes: { marginHorizontal: -SPACING.lg },
  actions: { gap: SPACING.sm },
});
