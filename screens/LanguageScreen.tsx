import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RowGroup } from '@/components/settings/RowGroup';
import { SettingsPage } from '@/components/settings/SettingsPage';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useTranslatorLanguages } from '@/hooks/translation/useTranslatorLanguages';
import { useFormatters } from '@/hooks/useFormatters';
import { useDeviceLanguage } from '@/hooks/useLanguage';
import { capitalizeFirst } from '@/lib/formatters';
import { getLanguageName } from '@/lib/i18n/displayNames';
import { getInterfaceLanguage, INTERFACE_LANGUAGES } from '@/lib/i18n/languages';

import { LanguageOption } from './language/LanguageOption';
import { ModelFooter } from './language/ModelFooter';

export function LanguageScreen(): ReactNode {
  const { t, i18n } = useTranslation('settings');
  const { formatLanguage } = useFormatters();
  const deviceLanguage = useDeviceLanguage();
  const formatName = (tag: string): string => capitalizeFirst(formatLanguage(tag));
  const collator = new Intl.Collator(i18n.language);
  const headlineOnlyTags = useTranslatorLanguages()
    .filter((tag) => getInterfaceLanguage(tag) !== tag)
    .sort((left, right) => collator.compare(formatName(left), formatName(right)));

  return (
    <SettingsPage title={t('language.title')} footer={<ModelFooter />}>
      <View role="radiogroup">
        <RowGroup>
          <LanguageOption
            tag={null}
            title={t('language.device')}
            localizedName={formatName(deviceLanguage)}
          />
        </RowGroup>
        <SectionHeader title={t('language.interface')} />
        <RowGroup>
          {INTERFACE_LANGUAGES.map((tag) => (
            <LanguageOption
              key={tag}
              tag={tag}
              title={capitalizeFirst(getLanguageName(tag, tag))}
              localizedName={formatName(tag)}
            />
          ))}
        </RowGroup>
        {headlineOnlyTags.length > 0 && (
          <>
            <SectionHeader
              title={t('language.headlinesOnly')}
              detail={t('language.headlinesOnlyHint')}
            />
            <RowGroup>
              {headlineOnlyTags.map((tag) => (
                <LanguageOption key={tag} tag={tag} title={formatName(tag)} />
              ))}
            </RowGroup>
          </>
        )}
      </View>
    </SettingsPage>
  );
}
