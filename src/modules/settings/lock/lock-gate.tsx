import { type ReactNode, useEffect, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/action-button';
import { CoveredContext } from '@/components/dialog';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';
import { useProfile } from '@/hooks/contexts';

import { useLock } from './use-lock';

const styles = StyleSheet.create({
  app: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: 'none' },
});

/** Once opened, the app stays mounted under the cover, so a half-written entry survives the lock. */
export function LockGate({
  justSetUp,
  children,
}: {
  justSetUp: boolean;
  children: ReactNode;
}): ReactNode {
  const { locked, away, unlock } = useLock(useProfile().lockEnabled, justSetUp);
  const [opened, setOpened] = useState(!locked);
  if (!locked && !opened) setOpened(true);
  const covered = locked || away;
  useEffect(() => {
    if (locked) Keyboard.dismiss();
  }, [locked]);

  return (
    <View style={styles.app}>
      <View
        aria-hidden={covered}
        collapsable={false}
        style={[styles.app, covered && styles.hidden]}
      >
        <CoveredContext value={covered}>{opened && children}</CoveredContext>
      </View>
      {locked && (
        <View style={StyleSheet.absoluteFill}>
          <Screen
            top
            title="Locked"
            footer={<ActionButton label="Unlock" kind="primary" action={unlock} />}
          >
            <Text>Use your face, fingerprint or passcode to open your journal.</Text>
          </Screen>
        </View>
      )}
    </View>
  );
}
