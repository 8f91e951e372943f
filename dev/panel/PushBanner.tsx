import { makeStyles } from '@rneui/themed';
import { type ReactNode, useEffect, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import { BrandMark } from '@/components/ui/BrandMark';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/lib/theme';

import type { FakeNotification, FakePush } from '../fakes/push';

/** Stands in for the system's notification. */
export function PushBanner({ push }: { push: FakePush }): ReactNode {
  const styles = useStyles();
  const top = useSafeAreaInsets().top + SPACING.sm;
  const [notification, setNotification] = useState<FakeNotification>();

  useEffect(() => push.onNotification(setNotification), [push]);

  if (!notification) return null;
  return (
    <Card style={[styles.banner, { top }]}>
      <Touchable
        aria-label={`Notification: ${notification.title}`}
        style={styles.content}
        onPress={() => {
          setNotification(undefined);
          push.tapNotification(notification.data);
        }}
      >
        <BrandMark size={28} />
        <View style={styles.text}>
          <AppText variant="label">{notification.title}</AppText>
          <AppText variant="detail" numberOfLines={2}>
            {notification.body}
          </AppText>
        </View>
      </Touchable>
      <IconButton icon="close" label="Dismiss" onPress={() => setNotification(undefined)} />
    </Card>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  banner: {
    position: 'absolute',
    left: SPACING.sm,
    right: SPACING.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.md,
    borderColor: colors.borderStrong,
    backgroundColor: colors.border,
  },
  content: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
}));
