import type { ReactElement } from 'react';
import { previewGrounds } from '../../../api/resources/grounds';
import { FileStep, useMapFile } from '../../../components/mapFiles';
import { useGrounds } from '../../../hooks/grounds/useGrounds';
import { strings } from '../../../i18n';
import { Preview } from './Preview';

export function GroundImportScreen(): ReactElement {
  const reading = useMapFile(previewGrounds);
  const known = useGrounds().items;
  return reading.result ? (
    <Preview preview={reading.result} reading={reading} known={known} />
  ) : (
    <FileStep
      reading={reading}
      title={strings.grounds.import.prompt}
      message={`${strings.grounds.file.formats} ${strings.grounds.editor.privateNote}`}
    />
  );
}
