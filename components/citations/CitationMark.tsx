import { makeStyles } from '@rneui/themed';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { applyOpacity } from '@/lib/theme';

/** The number that links a claim to the story or article that supports it. */
export function CitationMark({ citationNumber }: { citationNumber: number }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.mark}>
      <AppText variant="captionStrong" color="accentText">
        {citationNumber}
      </AppText>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  mark: {
    minWidth: 19,
    alignItems: 'center',
    paddingHorizontal: 5,
    paddingVertical: 1,
    borderRadius: 6,
    backgroundColor: applyOpacity(colors.accentText),
  },
}));
