import { makeStyles } from '@rneui/themed';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { IncidentDetail } from '@/adapters/api/generated';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Touchable } from '@/components/ui/Touchable';
import type { IconName } from '@/lib/icons';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '@/lib/theme';

import { getUnitIcon } from './appearance';
import { EmptySection } from './EmptySection';

const COLLAPSED_UNIT_COUNT = 5;

export function UnitSection({ incident }: { incident: IncidentDetail }): ReactNode {
  const { t } = useTranslation('incident');
  const { units, unitCount } = incident;
  return (
    <>
      <SectionHeader title={t('units.title')} detail={unitCount ? String(unitCount) : undefined} />
      {unitCount === 0 ? (
        <EmptySection icon="fire-truck" message={t('units.empty')} />
      ) : (
        <UnitChips units={units} unnamedCount={unitCount - units.length} />
      )}
    </>
  );
}

function UnitChips({ units, unnamedCount }: { units: string[]; unnamedCount: number }): ReactNode {
  const { t } = useTranslation('incident');
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  const overflowCount = units.length - COLLAPSED_UNIT_COUNT;
  const isCollapsed = !isExpanded && overflowCount > 1;
  return (
    <View style={styles.chips}>
      {(isCollapsed ? units.slice(0, COLLAPSED_UNIT_COUNT) : units).map((unit) => (
        <UnitChip key={unit} icon={getUnitIcon(unit)} label={unit} />
      ))}
      {unnamedCount > 0 && (
        <UnitChip icon="car-emergency" label={t('units.assigned', { count: unnamedCount })} />
      )}
      {isCollapsed && (
        <Touchable aria-label={t('units.showAll')} onPress={() => setIsExpanded(true)}>
          <UnitChip label={`+${overflowCount}`} />
        </Touchable>
      )}
    </View>
  );
}

function UnitChip({ icon, label }: { icon?: IconName; label: string }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.chip}>
      {icon && <Icon name={icon} size={16} color="textSecondary" />}
      <AppText variant="label" style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6, marginVertical: -SPACING.xs },
  chip: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE - 2 * SPACING.xs,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    marginVertical: SPACING.xs,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  label: { flexShrink: 1 },
}));
