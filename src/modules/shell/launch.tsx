import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ComponentType } from 'react';
import { Platform } from 'react-native';
import { enableScreens } from 'react-native-screens';

import { createDevices } from '@/modules/device';
import { databases } from '@/modules/storage';

import { App } from './app';
import { createSessions } from './sessions';

/** Builds the real services once. The database starts opening before anything is drawn. */
export function launch(): ComponentType {
  void preventAutoHideAsync();
  // On by default on phones. In a browser, hidden tabs would otherwise still take the keyboard.
  if (Platform.OS === 'web') enableScreens();
  const sessions = createSessions(createDevices(), databases);
  return function Root() {
    return <App sessions={sessions} />;
  };
}
