import { isInside } from '@hunting/core/geometry';
import { limits } from '@hunting/core/limits';
import {
  markerFormOf,
  markerFormSchema,
  type MarkerForm,
} from '@hunting/core/markers';
import { useLayoutEffect, type ReactElement } from 'react';
import {
  creation,
  deletion,
  edit,
} from '../../../api/resources/markers/writes';
import { DraftForm, type Draft } from '../../../components/drafts/DraftForm';
import { toast } from '../../../components/ui';
import { useSession } from '../../../context';
import type { ScreenProps } from '../../../helpers/ui/navigation';
import { useAppDispatch } from '../../../hooks/data/useAppState';
import { useConnectivity } from '../../../hooks/data/useConnectivity';
import { useChosenGround } from '../../../hooks/grounds/useChosenGround';
import { useMarkers } from '../../../hooks/markers/useMarkers';
import { useAnnounce } from '../../../hooks/queue/useAnnounce';
import { useEnqueue } from '../../../hooks/queue/useUnsent';
import { strings } from '../../../i18n';
import { markerFilterCleared } from '../../../reducers/markers';
import { MarkerFields } from './MarkerFields';

const { editor: text } = strings.markers;

export function MarkerEditorScreen({
  navigation,
  route,
}: ScreenProps<'MarkerEditor'>): ReactElement {
  const { id: editedId, lat, lon } = route.params ?? {};
  const accountId = useSession().accountId ?? '';
  const dispatch = useAppDispatch();
  const enqueue = useEnqueue();
  const announce = useAnnounce();
  const { connected } = useConnectivity();
  const { ground } = useChosenGround();
  const markers = useMarkers();
  useLayoutEffect(() => {
    if (editedId) navigation.setOptions({ title: text.editTitle });
  }, [navigation, editedId]);

  async function save(
    values: MarkerForm,
    { id, before }: Draft<MarkerForm>,
  ): Promise<void> {
    if (!before && markers.items.length >= limits.markersPerMember) {
      throw new Error(text.full(limits.markersPerMember));
    }
    const groundId =
      ground && isInside(values.position, ground.boundary) ? ground.id : null;
    await enqueue(
      before
        ? edit(id, before, values, groundId)
        : creation(id, values, groundId, accountId),
    );
    // A filter must not hide what was just made.
    if (values.type !== before?.type) dispatch(markerFilterCleared());
    if (before) announce(id, 'edit', text.saved);
    else toast.success(text.saved, connected ? undefined : text.sentLater);
    navigation.goBack();
  }

  return (
    <DraftForm
      kind="markers"
      name={`marker/${editedId ?? 'new'}`}
      id={editedId}
      source={markers}
      schema={markerFormSchema}
      valuesOf={(marker) => markerFormOf(marker.asTyped ?? marker)}
      blank={() => ({
        name: '',
        notes: '',
        check_interval_days: null,
        photo_ids: [],
        position:
          lat === undefined || lon === undefined ? undefined : { lat, lon },
      })}
      Fields={MarkerFields}
      resumedNotice={{ message: text.restored }}
      onSubmit={save}
      removal={({ name }, id) => ({
        label: text.deleteLabel,
        title: text.deleteTitle,
        message: text.deleteMessage(name),
        run: async () => {
          await enqueue(deletion({ id, name }));
          announce(id, 'delete', text.deleted);
          navigation.goBack();
        },
      })}
    />
  );
}
