import { toast } from '../../../components/ui';
import { keepAwakePreference } from '../../../constants/mapPreferences';
import { formatSize } from '../../../helpers/files/formatSize';
import type { GroundMap } from '../../../hooks/basemap/useGroundMap';
import { useAction } from '../../../hooks/data/useAction';
import { usePreference } from '../../../hooks/data/usePreference';
import { strings } from '../../../i18n';
import type { AutoSave } from './useAutoSave';
import { useOnce } from './useOnce';

interface Offer {
  /** What it is remembered by. */
  key: string;
  message: string;
  onPress: () => void;
  dismissLabel: string;
  onDismiss?: () => void;
}

export type PromptLine = Required<Offer>;

interface Options {
  groundId: string | undefined;
  groundMap: GroundMap;
  autoSave: AutoSave;
  hasVerdict: boolean;
  onOpenLayers: () => void;
}

/** One line at a time under the banner, each shown once. What it offers stays in a sheet. */
export function usePrompt({
  groundId,
  groundMap,
  autoSave: { offeredBytes, hasFailed },
  hasVerdict,
  onOpenLayers,
}: Options): PromptLine | undefined {
  const { basemap: words, map } = strings;
  const [keepsAwake, setKeepsAwake, isRead] =
    usePreference(keepAwakePreference);
  const save = useAction(words.notSaved, groundMap.save);

  const lines: Offer[] = [];
  if (offeredBytes !== undefined) {
    lines.push({
      key: `offer/${groundId}`,
      message: words.offer(formatSize(offeredBytes)),
      onPress: () => save.run(),
      dismissLabel: words.onWifi,
      onDismiss: () => save.run({ wifiOnly: true }),
    });
  }
  if (hasFailed) {
    lines.push({
      key: `unsaved/${groundId}`,
      message: words.notSaved,
      onPress: onOpenLayers,
      dismissLabel: map.dismiss,
    });
  }
  if (hasVerdict && isRead && keepsAwake === null) {
    lines.push({
      key: 'keep-awake',
      message: map.alertHint.message,
      onPress: () => {
        setKeepsAwake(true);
        toast.info(map.alertHint.kept, map.alertHint.keptDetail);
      },
      dismissLabel: map.dismiss,
    });
  }

  const [line, close] = useOnce(lines);
  const closing = (act?: () => void) => (): void => {
    close();
    act?.();
  };
  return (
    line && {
      ...line,
      onPress: closing(line.onPress),
      onDismiss: closing(line.onDismiss),
    }
  );
}
