import { type ReactNode, useEffect, useRef } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { useServices } from '@/contexts/ServicesContext';

/** Takes the screen reader's focus when it mounts. It is read as one element, so it holds no control. */
export function AutoFocusView({ style, ...props }: ViewProps): ReactNode {
  const { system } = useServices();
  const viewRef = useRef<View>(null);

  useEffect(() => {
    if (viewRef.current) system.focusElement(viewRef.current);
  }, [system]);

  return <View ref={viewRef} accessible tabIndex={-1} style={[styles.view, style]} {...props} />;
}

const styles = StyleSheet.create({ view: { outlineStyle: 'solid', outlineWidth: 0 } });
