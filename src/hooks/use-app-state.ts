import { useEffect, useEffectEvent } from 'react';
import { AppState, type AppStateStatus } from 'react-native';

export function useAppState(onChange: (state: AppStateStatus) => void): void {
  const notify = useEffectEvent(onChange);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => notify(state));
    return () => subscription.remove();
  }, []);
}

export function useOnReturn(onReturn: () => void): void {
  useAppState((state) => {
    if (state === 'active') onReturn();
  });
}
