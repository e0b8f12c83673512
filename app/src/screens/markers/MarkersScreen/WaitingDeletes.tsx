import type { ReactElement } from 'react';
import { shallowEqual } from 'react-redux';
import { Button, Row, Stack, Text, toast } from '../../../components/ui';
import { useAction } from '../../../hooks/data/useAction';
import {
  useAppDispatch,
  useAppSelector,
} from '../../../hooks/data/useAppState';
import { strings } from '../../../i18n';
import { isWaitingDelete } from '../../../reducers/uploads/steps';
import { undoDeletes } from '../../../sagas/uploads';

const words = strings.markers.several;
const { button, notDone } = strings.queue.waysOut.undo_delete;

/** The ids of the markers whose delete can still be undone. */
export function useWaitingDeletes(): string[] {
  return useAppSelector(
    ({ uploads }) =>
      uploads.items
        .filter(
          (upload) =>
            upload.kind === 'markers' &&
            upload.backup &&
            isWaitingDelete(upload),
        )
        .map(({ recordId }) => recordId),
    shallowEqual,
  );
}

export function WaitingDeletes({ ids }: { ids: string[] }): ReactElement {
  const dispatch = useAppDispatch();
  const undo = useAction(notDone, async () =>
    toast.info(words.undone(await dispatch(undoDeletes(ids)))),
  );
  return (
    <Row>
      <Stack grow>
        <Text variant="strong">{words.waitingDeletes(ids.length)}</Text>
      </Stack>
      <Button
        variant="secondary"
        label={button}
        loading={undo.running}
        onPress={undo.run}
      />
    </Row>
  );
}
