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
  const [openKey, setOpenKey] = useState<string>();

  const prompt =
    isFocused && isRead
      ? (due.find(({ key }) => key === openKey) ??
        due.find(({ key }) => !shown.includes(key)))
      : undefined;
  const key = prompt?.key;
  if (key !== openKey) setOpenKey(key);
  useEffect(() => {
    if (key) setShown((keys) => [...new Set([...keys, key])]);
  }, [key, setShown]);

  return [prompt, () => setOpenKey(undefined)];
}
