import { focusManager } from '@tanstack/react-query';
import { type ReactNode, useEffect, useState } from 'react';
import { View } from 'react-native';

import { type ChipOption, ChipRow } from '@/components/ui/ChipRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import type { PushPermission } from '@/domain/push';
import { SPACING } from '@/lib/theme';

import type { FakePush } from '../fakes/push';

const OPTIONS: ChipOption<PushPermission>[] = [
  { value: 'undetermined', label: 'Not asked' },
  { value: 'granted', label: 'Granted' },
  { value: 'denied', label: 'Denied' },
];

export function PushControls({ push }: { push: FakePush }): ReactNode {
  const [permission, setPermission] = useState<PushPermission>('undetermined');

  useEffect(() => {
    void push.getPermission().then(setPermission);
  }, [push]);

  async function selectPermission(selectedPermission: PushPermission): Promise<void> {
    setPermission(selectedPermission);
    await push.setPermission(selectedPermission);
    // As on a return from the system settings.
    focusManager.onFocus();
  }

  return (
    <View>
      <SectionHeader title="Notification permission" />
      <View style={{ marginHorizontal: -SPACING.lg }}>
        <ChipRow options={OPTIONS} selectedValue={permission} onSelect={selectPermission} />
      </View>
    </View>
  );
}
