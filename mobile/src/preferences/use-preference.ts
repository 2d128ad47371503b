import { useMutation } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useSession } from '../providers/session-context';
import type { Preferences } from './preferences';

export function usePreference<Key extends keyof Preferences>(
  key: Key,
): [value: Preferences[Key], setValue: (value: Preferences[Key]) => void] {
  const { preferences } = useSession();
  const value = useStore(preferences.state, (state) => state[key]);
  const { mutate } = useMutation({
    mutationFn: (newValue: Preferences[Key]) => preferences.update({ [key]: newValue }),
  });
  return [value, mutate];
}
