import {
  type Ground,
  GROUND_NAME_LENGTH,
  groundNameSchema,
} from '@hunting/core/grounds';
import { useMemo, useState, type ReactElement } from 'react';
import { Form, TextField, useZodForm } from '../../../components/form';
import { GroundsMap } from '../../../components/grounds/GroundsMap';
import { MetaLine, Placeholder, Screen } from '../../../components/ui';
import { UnsentStatus } from '../../../components/queue/UnsentStatus';
import {
  type ScreenProps,
  useAppNavigation,
} from '../../../helpers/ui/navigation';
import { useGround } from '../../../hooks/grounds/useGround';
import {
  type ListedGround,
  useGroundActions,
  useGrounds,
} from '../../../hooks/grounds/useGrounds';
import { useAnnounce } from '../../../hooks/queue/useAnnounce';
import { strings } from '../../../i18n';

export function GroundEditorScreen({
  route,
}: ScreenProps<'GroundEditor'>): ReactElement {
  const { id } = route.params;
  // Renaming and deleting need only the list, so they work where the boundary was never downloaded.
  const grounds = useGrounds();
  const whole = useGround(id).ground;
  const listed = grounds.items.find((ground) => ground.id === id);
  // Deleting takes it off the list a moment before the screen closes.
  const [opened, setOpened] = useState(listed);
  if (listed && !opened) setOpened(listed);
  const ground = listed ?? opened;

  return ground?.owner_profile_id ? (
    <GroundForm ground={ground} boundary={whole?.boundary} />
  ) : (
    <Screen>
      <Placeholder source={grounds} />
    </Screen>
  );
}

interface FormProps {
  ground: ListedGround;
  boundary?: Ground['boundary'];
}

function GroundForm({ ground, boundary }: FormProps): ReactElement {
  const words = strings.grounds.editor;
  const navigation = useAppNavigation();
  const { rename, remove } = useGroundActions();
  const announce = useAnnounce();
  const form = useZodForm(groundNameSchema, {
    name: (ground.asTyped ?? ground).name,
  });
  const areas = useMemo(
    () => boundary && [{ id: ground.id, boundary }],
    [ground.id, boundary],
  );

  return (
    <Form
      form={form}
      onSubmit={async ({ name }) => {
        await rename(ground, name);
        announce(ground.id, 'edit', strings.common.saved);
        navigation.goBack();
      }}
      removal={{
        title: words.deleteTitle,
        message: words.deleteMessage,
        run: async () => {
          await remove(ground);
          announce(ground.id, 'delete', strings.common.deleted);
          navigation.goBack();
        },
      }}
    >
      <TextField
        control={form.control}
        name="name"
        label={strings.grounds.name}
        limit={GROUND_NAME_LENGTH}
      />
      {ground.unsent && <UnsentStatus unsent={ground.unsent} />}
      {areas && <GroundsMap label={words.map} areas={areas} />}
      <MetaLine
        icon="vector-polygon"
        text={strings.grounds.hectares(ground.area_ha)}
      />
      <MetaLine icon="lock-outline" text={words.privateNote} />
    </Form>
  );
}
