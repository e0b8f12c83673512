import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { shownPromptsPreference } from '../../../constants/mapPreferences';
import { usePreference } from '../../../hooks/data/usePreference';

/** The first prompt that this device has never shown. It stays until it is closed, or the screen is left. */
export function useOnce<Prompt extends { key: string }>(
  due: Prompt[],
): [Prompt | undefined, close: () => void] {
  const isFocused = useIsFocused();
  const [shown, setShown, isRead] = usePreference(shownPromptsPreference);
  // A prompt that an earlier one in the list pushes aside comes back after it.
  const [openKeys, setOpenKeys] = useState<string[]>([]);
  if (!isFocused && openKeys.length > 0) setOpenKeys([]);

  const prompt =
    isFocused && isRead
      ? due.find(({ key }) => openKeys.includes(key) || !shown.includes(key))
      : undefined;
  const key = prompt?.key;
  if (key && !openKeys.includes(key)) setOpenKeys([...openKeys, key]);
  useEffect(() => {
    if (key) setShown((keys) => [...new Set([...keys, key])]);
  }, [key, setShown]);

  return [prompt, () => setOpenKeys(openKeys.filter((open) => open !== key))];
}
