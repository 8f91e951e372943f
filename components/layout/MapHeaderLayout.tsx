import { makeStyles } from '@rneui/themed';
import { type ReactNode } from 'react';
import { type ScrollViewProps, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADII, SPACING } from '@/lib/theme';

import { NAVIGATION_BAR_HEIGHT, NavigationBar } from './NavigationBar';
import { ScrollContent } from './ScrollContent';
import { useIsScrolledPast } from './useIsScrolledPast';

/** The part of the header between the status bar and the sheet. */
const VISIBLE_HEADER_HEIGHT = 172;

/** How far the sheet covers the bottom of the header. */
export const SHEET_OVERLAP = RADII.sheet;

interface MapHeaderLayoutProps extends Pick<ScrollViewProps, 'refreshControl'> {
  /** Fills the area behind the status bar and the top of the sheet. */
  header?: ReactNode;
  /** Shown in the navigation bar once the header has scrolled away. */
  title?: string;
  actions?: ReactNode;
  children: ReactNode;
}

/** A detail screen: a map, overlapped by a sheet that scrolls over it. */
export function MapHeaderLayout({
  header,
  title,
  actions,
  refreshControl,
  children,
}: MapHeaderLayoutProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [isCollapsed, handleScroll] = useIsScrolledPast(
    VISIBLE_HEADER_HEIGHT - NAVIGATION_BAR_HEIGHT,
  );
  return (
    <View style={styles.screen}>
      <View style={[styles.bar, { paddingTop: insets.top }, isCollapsed && styles.collapsedBar]}>
        <NavigationBar title={isCollapsed ? title : undefined} actions={actions} />
      </View>
      <ScrollContent
        refreshControl={refreshControl}
        scrollEventThrottle={16}
        onScroll={handleScroll}
        contentContainerStyle={styles.content}
      >
        <View
          style={[styles.header, { height: insets.top + VISIBLE_HEADER_HEIGHT + SHEET_OVERLAP }]}
        >
          {header}
        </View>
        <View style={styles.sheet}>{children}</View>
      </ScrollContent>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  bar: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1 },
  collapsedBar: {
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  content: { paddingHorizontal: 0 },
  header: { overflow: 'hidden', backgroundColor: colors.water },
  sheet: {
    flexGrow: 1,
    marginTop: -SHEET_OVERLAP,
    paddingTop: 20,
    paddingHorizontal: SPACING.lg,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.background,
  },
}));
