import type { ReactElement } from 'react';
import { previewGrounds } from '../../api/grounds';
import { FileStep, useGroundFile } from '../../components/GroundFile';
import { useGrounds } from '../../hooks/useGrounds';
import { strings } from '../../i18n';
import { Preview } from './Preview';

export function GroundImportScreen(): ReactElement {
  const reading = useGroundFile(previewGrounds);
  const known = useGrounds().items;
  return reading.result ? (
    <Preview preview={reading.result} reading={reading} known={known} />
  ) : (
    <FileStep
      reading={reading}
      title={strings.grounds.import.prompt}
      hint={strings.grounds.editor.privateNote}
    />
  );
}
