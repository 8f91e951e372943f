import { makeStyles } from '@rneui/themed';
import type { ReactNode } from 'react';
import { type ScrollViewProps, View } from 'react-native';

import { NavigationBar } from './NavigationBar';
import { ScrollContent } from './ScrollContent';
import { useIsScrolledPast } from './useIsScrolledPast';

/** The scroll offset at which the title in `children` has left the screen. */
const COLLAPSE_OFFSET = 44;

interface CollapsingTitleLayoutProps extends Pick<ScrollViewProps, 'refreshControl'> {
  title: string;
  actions?: ReactNode;
  children: ReactNode;
}

/** Scrolling content with its own title. The navigation bar shows `title` once that is hidden. */
export function CollapsingTitleLayout({
  title,
  actions,
  ...scrollProps
}: CollapsingTitleLayoutProps): ReactNode {
  const styles = useStyles();
  const [isCollapsed, handleScroll] = useIsScrolledPast(COLLAPSE_OFFSET);
  return (
    <>
      <View style={[styles.bar, isCollapsed && styles.collapsedBar]}>
        <NavigationBar title={isCollapsed ? title : undefined} actions={actions} />
      </View>
      <ScrollContent scrollEventThrottle={16} onScroll={handleScroll} {...scrollProps} />
    </>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  bar: { borderBottomWidth: 1, borderColor: colors.background },
  collapsedBar: { borderColor: colors.border },
}));
