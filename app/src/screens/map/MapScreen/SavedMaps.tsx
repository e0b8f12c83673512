import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import {
  bytesOnDevice,
  type SavedMap,
} from '../../../api/resources/basemap/savedMaps';
import {
  Card,
  confirm,
  IconButton,
  Row,
  Stack,
  Text,
} from '../../../components/ui';
import { useSession } from '../../../context';
import { formatSize } from '../../../helpers/files/formatSize';
import { useAction } from '../../../hooks/data/useAction';
import {
  useAppDispatch,
  useAppSelector,
} from '../../../hooks/data/useAppState';
import { strings } from '../../../i18n';
import { stopGroundMap } from '../../../sagas/basemap';

const words = strings.basemap;

export function SavedMaps(): ReactElement | null {
  const dispatch = useAppDispatch();
  const { accountId } = useSession();
  const { saved, revision } = useAppSelector(({ basemap }) => basemap);
  const { data: used } = useQuery({
    queryKey: ['basemap-space', accountId, revision],
    queryFn: async () => (accountId ? bytesOnDevice(accountId) : 0),
    gcTime: 0,
  });
  const remove = useAction(
    words.notRemoved,
    async ({ groundId, groundName }: SavedMap) => {
      const question = {
        title: words.removeTitle,
        message: words.removeMessage(groundName),
        confirmLabel: words.remove,
        destructive: true,
      };
      if (await confirm(question))
        await dispatch(stopGroundMap(groundId, { erase: true }));
    },
  );

  // A ground has two versions while the newer is on its way.
  const maps = [...new Map(saved.map((map) => [map.groundId, map])).values()];
  if (maps.length === 0) return null;
  return (
    <Card title={words.savedMaps}>
      {used !== undefined && (
        <Text variant="caption">{words.spaceUsed(formatSize(used))}</Text>
      )}
      {maps.map((map) => (
        <Row key={map.groundId}>
          <Stack grow gap="xs">
            <Text variant="strong">{map.groundName}</Text>
            <Text variant="caption">
              {map.savedAt === null ? words.unfinished : formatSize(map.bytes)}
            </Text>
          </Stack>
          <IconButton
            variant="danger"
            icon="delete-outline"
            label={words.removeLabel(map.groundName)}
            onPress={() => remove.run(map)}
          />
        </Row>
      ))}
    </Card>
  );
}
