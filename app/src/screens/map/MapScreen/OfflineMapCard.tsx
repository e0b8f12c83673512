import type { ReactElement } from 'react';
import type { MappedGround } from '../../../api/resources/basemap/savedMaps';
import { DownloadProgress } from '../../../components/downloads/DownloadProgress';
import {
  Button,
  Card,
  Notice,
  ProgressBar,
  Text,
} from '../../../components/ui';
import { formatSize } from '../../../helpers/files/formatSize';
import { useAction } from '../../../hooks/data/useAction';
import { useAppDispatch } from '../../../hooks/data/useAppState';
import type { GroundMap } from '../../../hooks/basemap/useGroundMap';
import { strings } from '../../../i18n';
import { stopGroundMap } from '../../../sagas/basemap';
import { needsSaving, useSaveSize } from './useSaveSize';

const words = strings.basemap;
const actions = {
  missing: words.save,
  partial: words.resume,
  outdated: words.update,
};

export function OfflineMapCard({
  ground,
  groundMap,
}: {
  ground: MappedGround | null;
  groundMap: GroundMap;
}): ReactElement {
  const dispatch = useAppDispatch();
  const { status, obstacle, download } = groundMap;
  const size = useSaveSize(ground, groundMap, true);
  const save = useAction(words.notSaved, () => groundMap.save());

  if (obstacle || !ground) {
    return (
      <Notice
        tone="neutral"
        title={words.offlineTitle}
        message={words.obstacles[obstacle ?? 'no_ground']}
      />
    );
  }
  if (status === 'saved') {
    return (
      <Notice
        tone="success"
        title={words.offlineTitle}
        message={words.status.saved(ground.name)}
      />
    );
  }
  return (
    <Card title={words.offlineTitle}>
      {status === 'checking' && <ProgressBar label={words.checking} />}
      {download ? (
        <DownloadProgress label={words.saving} download={download} />
      ) : (
        status === 'saving' && <ProgressBar label={words.saving} />
      )}
      {download?.status === 'waiting_for_wifi' && (
        <Button
          label={words.saveNow}
          loading={save.running}
          onPress={save.run}
        />
      )}
      {status === 'saving' && (
        <Button
          variant="secondary"
          label={words.cancel}
          onPress={() =>
            void dispatch(stopGroundMap(ground.id, { erase: false }))
          }
        />
      )}
      {needsSaving(status) && (
        <>
          <Text>{words.status[status](ground.name)}</Text>
          {size === null && <Text variant="caption">{words.sizeUnknown}</Text>}
          <Button
            icon="download"
            label={
              size === undefined
                ? words.measuring
                : size === null
                  ? actions[status]
                  : words.withSize(actions[status], formatSize(size))
            }
            loading={size === undefined || save.running}
            onPress={save.run}
          />
        </>
      )}
    </Card>
  );
}
