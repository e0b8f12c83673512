import { limits } from '@hunting/core/limits';
import { useEffect, useState } from 'react';
import { attachPhoto } from '../../../api/storage/images';
import {
  readPreference,
  savePreference,
  type Preference,
} from '../../../api/storage/preferences';
import { useSession } from '../../../context';
import { bestEffort } from '../../../helpers/bestEffort';
import {
  interruptedPhotos,
  pickPhotos,
  type PhotoSource,
} from '../../../helpers/photos/photoPicker';
import { useStableHandler } from '../../../hooks/ui/useStableHandler';
import { strings } from '../../../i18n';

/** The record whose form opened the picker, so that a recovered photo joins no other. */
const pickerOwner: Preference<string | null> = {
  name: 'photo-picker-owner',
  initial: null,
  perAccount: true,
};

export interface Attaching {
  recordId: string;
  /** How many more photos fit. */
  room: number;
  onAttached: (photoId: string) => void;
  onBeforePick?: () => unknown;
  onPreparing?: (prepared: Promise<void>) => void;
}

export type PhotoProblem = { denied: PhotoSource } | { message: string };

export function usePhotoAttaching(options: Attaching): {
  pick: (source: PhotoSource) => void;
  busy: boolean;
  problem?: PhotoProblem;
} {
  const { recordId, room, onBeforePick } = options;
  const { accountId } = useSession();
  const [busy, setBusy] = useState(false);
  const [problem, setProblem] = useState<PhotoProblem>();
  const onAttached = useStableHandler(options.onAttached);

  async function prepare(owner: string, uris: string[]): Promise<void> {
    setBusy(true);
    let failed = 0;
    // One at a time: five decoded photos at once exhaust a phone's memory.
    for (const uri of uris.slice(0, room)) {
      try {
        onAttached(await attachPhoto(owner, uri));
      } catch {
        failed += 1;
      }
    }
    if (failed > 0) {
      setProblem({ message: strings.photos.notAttached(failed) });
    } else if (uris.length > room) {
      setProblem({ message: strings.photos.tooMany(limits.photosPerRecord) });
    }
    setBusy(false);
  }

  function attach(uris: string[]): void {
    if (accountId === null || uris.length === 0) return;
    const prepared = prepare(accountId, uris);
    options.onPreparing?.(prepared);
  }

  async function pick(source: PhotoSource): Promise<void> {
    setProblem(undefined);
    // Android may kill the app while the camera is open.
    await bestEffort(
      Promise.all([onBeforePick?.(), savePreference(pickerOwner, recordId)]),
    );
    try {
      const picked = await pickPhotos(source, room);
      if (picked === 'denied') setProblem({ denied: source });
      else attach(picked);
    } catch {
      setProblem({ message: strings.photos.notOpened[source] });
    }
  }

  const recover = useStableHandler(() => {
    void bestEffort(
      readPreference(pickerOwner).then(async (owner) => {
        if (owner === recordId) attach(await interruptedPhotos());
      }),
    );
  });
  useEffect(() => void recover(), [recover, recordId]);

  return { pick: (source) => void pick(source), busy, problem };
}
