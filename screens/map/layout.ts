import { makeStyles } from '@rneui/themed';

import { applyOpacity } from '@/lib/theme';

/** The top panel with its margin, below the status bar. */
export const TOP_PANEL_HEIGHT = 68;

/** The layer and style buttons with their margins, below the top panel. */
export const CONTROL_STACK_HEIGHT = 116;

export const LOCATE_BUTTON_SIZE = 52;

/** The usual height of the collapsed list: its title and first item. */
export const LIST_SUMMARY_HEIGHT = 148;

/** A collapsed sheet covers at most this much of the map's height. */
export const MAX_SUMMARY_FRACTION = 0.65;

/** The surface of every control that floats over the map. */
export const useFloatingStyles = makeStyles(({ colors }) => ({
  surface: {
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.sheet,
    boxShadow: `0 6px 18px ${applyOpacity(colors.media, 0.22)}`,
  },
}));
