import { makeStyles } from '@rneui/themed';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADII, SPACING } from '@/lib/theme';

import { AppText } from './AppText';

const NODE_SIZE = 30;

interface TimelineRowProps {
  /** An icon or an initial, drawn inside the node. */
  marker: ReactNode;
  title: ReactNode;
  time: string;
  isLast: boolean;
  children?: ReactNode;
}

/** One entry of a vertical timeline, joined by a line to the next. */
export function TimelineRow({
  marker,
  title,
  time,
  isLast,
  children,
}: TimelineRowProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <View style={styles.rail} aria-hidden>
        <View style={styles.node}>{marker}</View>
        {!isLast && <View style={styles.line} />}
      </View>
      <View style={[styles.content, !isLast && styles.spacedContent]}>
        <View style={styles.row}>
          <View style={styles.title}>{title}</View>
          <AppText variant="clock" color="textSecondary" style={styles.time}>
            {time}
          </AppText>
        </View>
        {children}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  row: { flexDirection: 'row', gap: SPACING.md },
  rail: { alignItems: 'center' },
  node: {
    width: NODE_SIZE,
    height: NODE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.borderStrong,
  },
  line: { flex: 1, width: 2, minHeight: SPACING.md, backgroundColor: colors.border },
  content: { flex: 1, gap: 2, paddingTop: SPACING.xs },
  spacedContent: { paddingBottom: 10 },
  title: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  time: { marginTop: 2 },
}));
