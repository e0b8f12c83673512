import { limits, MEGABYTE } from '@hunting/core/limits';
import { useEffect, useRef, useState } from 'react';
import type {
  FileChoices,
  FileReading,
  ReadingProgress,
} from '../../api/resources/mapFiles';
import {
  pickDocument,
  type PickedDocument,
} from '../../helpers/files/pickDocument';
import { strings } from '../../i18n';

interface State<Result> {
  file?: PickedDocument;
  choices: FileChoices;
  progress?: ReadingProgress;
  failure?: unknown;
  result?: Result;
}

export interface MapFile<Result> extends State<Result> {
  pick: () => void;
  /** Reads the same file again with other columns, another coordinate system or another encoding. */
  reread: (changes: FileChoices) => void;
  cancel: () => void;
}

/** A map file on its way from the picker, through the server, to a result. */
export function useMapFile<Result>(
  send: (reading: FileReading) => Promise<Result>,
): MapFile<Result> {
  const [state, setState] = useState<State<Result>>({ choices: {} });
  const running = useRef<AbortController>(undefined);
  useEffect(() => () => running.current?.abort(), []);

  async function read(
    file: PickedDocument,
    choices: FileChoices,
  ): Promise<void> {
    running.current?.abort();
    running.current = new AbortController();
    const { signal } = running.current;
    const show = (outcome: Partial<State<Result>>): void => {
      if (!signal.aborted) setState({ file, choices, ...outcome });
    };
    show({ progress: { step: 'sending', fraction: 0 } });
    try {
      const result = await send({
        file: { uri: file.uri, name: file.name, type: file.mimeType },
        choices,
        signal,
        onProgress: (progress) => show({ progress }),
      });
      show({ result });
    } catch (failure) {
      show({ failure });
    }
  }

  async function pick(): Promise<void> {
    const file = await pickDocument();
    if (!file) return;
    if ((file.size ?? 0) > limits.mapFileBytes) {
      throw new Error(
        strings.mapFiles.tooLarge(limits.mapFileBytes / MEGABYTE),
      );
    }
    await read(file, {});
  }

  return {
    ...state,
    pick: () =>
      void pick().catch((failure: unknown) =>
        setState({ choices: {}, failure }),
      ),
    reread: (changes) => {
      // Another encoding spells the columns' headings differently.
      const kept = changes.encoding
        ? { epsg: state.choices.epsg }
        : state.choices;
      if (state.file) void read(state.file, { ...kept, ...changes });
    },
    cancel: () => {
      running.current?.abort();
      setState({ choices: {} });
    },
  };
}
