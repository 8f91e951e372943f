import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Aircraft, MapFeature } from '@/adapters/api/generated';
import { AppText } from '@/components/ui/AppText';
import { IconBadge } from '@/components/ui/IconBadge';
import { MetaLine } from '@/components/ui/MetaLine';
import { Pill } from '@/components/ui/Pill';
import { getAltitudeBand } from '@/domain/map/aircraft';
import { getFeatureTime, SOURCE_LANGUAGE } from '@/domain/map/features';
import { LAYER_KINDS } from '@/domain/map/layers';
import { useAltitudeFormatter } from '@/hooks/map/useAltitudeFormatter';
import { useHeadline } from '@/hooks/translation/useHeadline';
import { useAge } from '@/hooks/useAge';
import {
  ALTITUDE_COLORS,
  type Appearance,
  getFeatureAppearance,
  hasSeverity,
} from '@/lib/map/appearance';
import { SEVERITY_COLORS, SPACING } from '@/lib/theme';

export interface HeadingSize {
  /** Large in a detail sheet; otherwise sized for a list row. */
  isLarge?: boolean;
}

export function FeatureHeading({
  feature,
  isLarge,
}: HeadingSize & { feature: MapFeature }): ReactNode {
  const { t } = useTranslation(['map', 'common', 'incident']);
  const age = useAge(getFeatureTime(feature));
  const { layerId, title, severity, locationName, incidentStatus } = feature.properties;
  const isEvent = LAYER_KINDS[layerId] === 'event';
  const translatedTitle = useHeadline(title, SOURCE_LANGUAGE).text;
  const severityPill = hasSeverity(feature.properties) && (
    <Pill label={t(`common:severity.${severity}`)} color={SEVERITY_COLORS[severity]} />
  );
  return (
    <Heading
      {...getFeatureAppearance(feature.properties)}
      isLarge={isLarge}
      label={t(`layers.${layerId}.item`)}
      details={[!isLarge && locationName, isEvent && age]}
      // The title of infrastructure is a proper name.
      title={isEvent ? translatedTitle : title}
      pill={
        incidentStatus === 'closed' ? <Pill label={t('incident:status.closed')} /> : severityPill
      }
    />
  );
}

export function AircraftHeading({
  aircraft,
  isLarge,
}: HeadingSize & { aircraft: Aircraft }): ReactNode {
  const { t } = useTranslation('map');
  const formatAltitude = useAltitudeFormatter();
  const age = useAge(aircraft.seenAt);
  const hasAltitudeStat = isLarge && aircraft.altitudeFt !== null;
  const color = ALTITUDE_COLORS[getAltitudeBand(aircraft)];
  return (
    <Heading
      icon="airplane"
      color={color}
      isLarge={isLarge}
      label={t('layers.military_aircraft.item')}
      details={[age]}
      title={aircraft.callsign ?? t('aircraft.noCallsign')}
      pill={!hasAltitudeStat && <Pill label={formatAltitude(aircraft)} color={color} />}
    />
  );
}

interface HeadingProps extends Appearance, HeadingSize {
  label: string;
  details: (string | null | undefined | false)[];
  title: string;
  pill: ReactNode;
}

function Heading({ icon, color, label, details, title, pill, isLarge }: HeadingProps): ReactNode {
  return (
    <View style={[styles.heading, isLarge && styles.largeHeading]}>
      <IconBadge icon={icon} color={color} size={isLarge ? 44 : 36} />
      <View style={styles.text}>
        <View style={styles.meta}>
          <MetaLine label={label} color={color} details={details} />
          {isLarge && pill}
        </View>
        <AppText role={isLarge ? 'heading' : undefined} variant={isLarge ? 'title' : 'bodyStrong'}>
          {title}
        </AppText>
      </View>
      {!isLarge && pill}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  largeHeading: { alignItems: 'flex-start' },
  text: { flex: 1, gap: 1 },
  meta: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 2,
    columnGap: SPACING.sm,
  },
});
