import { makeStyles } from '@rneui/themed';

import { RADII } from '@/lib/theme';

/** The `backgroundStyle` and `handleIndicatorStyle` of every bottom sheet. */
export const useSheetStyles = makeStyles(({ colors }) => ({
  background: {
    borderRadius: 0,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.sheet,
  },
  handleIndicator: { width: 36, backgroundColor: colors.borderStrong },
}));
