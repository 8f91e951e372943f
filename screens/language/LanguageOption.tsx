import type { ReactNode } from 'react';

import { SettingsRow } from '@/components/settings/SettingsRow';
import { RadioIndicator } from '@/components/ui/RadioIndicator';
import { playSelectionHaptic } from '@/lib/haptics';
import { updatePreferences, usePreferences } from '@/state/preferences';

interface LanguageOptionProps {
  /** Null follows the device. */
  tag: string | null;
  title: string;
  /** The language's name in the interface language. Hidden if it equals `title`. */
  localizedName?: string;
}

export function LanguageOption({ tag, title, localizedName }: LanguageOptionProps): ReactNode {
  const isSelected = usePreferences((preferences) => preferences.language === tag);

  function selectLanguage(): void {
    playSelectionHaptic();
    updatePreferences({ language: tag });
  }

  return (
    <SettingsRow
      role="radio"
      aria-checked={isSelected}
      title={title}
      value={localizedName === title ? undefined : localizedName}
      accessory={<RadioIndicator isSelected={isSelected} />}
      onPress={selectLanguage}
    />
  );
}
