import type { ReactNode } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';

import { Card } from '@/components/ui/Card';

/** A card around rows that have their own padding. */
export function RowGroup({ style, ...props }: ViewProps): ReactNode {
  return <Card style={[styles.group, style]} {...props} />;
}

const styles = StyleSheet.create({
  group: { padding: 0 },
});
