import '@rneui/themed';

import type { Palette } from './colors';

declare module '@rneui/themed' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type
  export interface Colors extends Palette {}
}
