import type * as Authentication from 'expo-local-authentication';

import { phone } from './phone';

type Api = typeof Authentication;

export const SecurityLevel = { NONE: 0, SECRET: 1 };

export const getEnrolledLevelAsync: Api['getEnrolledLevelAsync'] = async () =>
  phone.lock.hasPasscode ? 1 : 0;

export const authenticateAsync: Api['authenticateAsync'] = async () => {
  phone.lock.prompts++;
  await phone.lock.duringPrompt();
  return phone.lock.recognisesUser ? { success: true } : { success: false, error: 'user_cancel' };
};

const hide = (hidden: boolean) => async (): Promise<void> =>
  void (phone.lock.hiddenInSwitcher = hidden);
export const enableAppSwitcherProtectionAsync = hide(true);
export const disableAppSwitcherProtectionAsync = hide(false);
export const preventScreenCaptureAsync = hide(true);
export const allowScreenCaptureAsync = hide(false);
