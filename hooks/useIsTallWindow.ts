import { useWindowDimensions } from 'react-native';

const MIN_TALL_WINDOW_HEIGHT = 750;

export function useIsTallWindow(): boolean {
  return useWindowDimensions().height >= MIN_TALL_WINDOW_HEIGHT;
}
