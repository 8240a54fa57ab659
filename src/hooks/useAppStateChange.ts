import { useEffect, useEffectEvent } from 'react';
import { AppState, type AppStateStatus } from 'react-native';

/** iOS reports `inactive` for the app switcher and system prompts, before `background` or `active`. */
export function useAppStateChange(listener: (status: AppStateStatus) => void): void {
  const handleChange = useEffectEvent(listener);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (status) => handleChange(status));
    return () => subscription.remove();
  }, []);
}
