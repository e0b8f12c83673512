import { type ZoneInput, zoneKinds } from '@hunting/core/zones';
import { type ReactElement, useLayoutEffect } from 'react';
import {
  creation,
  deletion,
  edit,
  fieldsOf,
} from '../../../api/resources/zones/writes';
import {
  type Draft,
  DraftForm,
  type FieldsProps,
} from '../../../components/drafts/DraftForm';
import { FieldControl } from '../../../components/staffRecords';
import { MetaLine, toast } from '../../../components/ui';
import { ShapeField } from '../../../components/zones/ShapeField';
import {
  blankZone,
  termFields,
  zoneFormSchema,
} from '../../../components/zones/zoneForm';
import { useSession } from '../../../context';
import type { ScreenProps } from '../../../helpers/ui/navigation';
import { useAnnounce } from '../../../hooks/queue/useAnnounce';
import { useEnqueue } from '../../../hooks/queue/useUnsent';
import { useOwnZones } from '../../../hooks/zones/useOwnZones';
import { strings } from '../../../i18n';

const words = strings.zones.own;

// Only the federation's orders refer to season zones.
const terms = termFields<ZoneInput>(
  zoneKinds.filter((kind) => kind !== 'season'),
);

function Fields({ control }: FieldsProps<ZoneInput>): ReactElement {
  return (
    <>
      <ShapeField
        control={control}
        name="geometry"
        label={strings.zones.shape.label}
      />
      {terms.map((field) => (
        <FieldControl key={field.name} field={field} control={control} />
      ))}
      <MetaLine icon="lock-outline" text={words.privateNote} />
    </>
  );
}

export function ZoneEditorScreen({
  navigation,
  route,
}: ScreenProps<'ZoneEditor'>): ReactElement {
  const edited = route.params?.id;
  const accountId = useSession().accountId as string;
  const zones = useOwnZones();
  const enqueue = useEnqueue();
  const announce = useAnnounce();

  useLayoutEffect(() => {
    if (edited) navigation.setOptions({ title: words.editTitle });
  }, [navigation, edited]);

  async function save(
    values: ZoneInput,
    { id, before }: Draft<ZoneInput>,
  ): Promise<void> {
    const write = before
      ? edit(id, before, values)
      : creation(id, values, accountId);
    if (write) await enqueue(write);
    if (!before) toast.success(words.saved);
    else if (write) announce(id, 'edit', words.saved);
    navigation.goBack();
  }

  return (
    <DraftForm
      key={edited}
      name={`zone/${edited ?? 'new'}`}
      id={edited}
      source={zones}
      schema={zoneFormSchema}
      valuesOf={(zone): ZoneInput => {
        const fields = fieldsOf(zone.asTyped ?? zone);
        return { ...fields, note: fields.note ?? '' };
      }}
      blank={() => blankZone}
      Fields={Fields}
      onSubmit={save}
      resumedNotice={{ message: words.resumed }}
      removal={({ name }, id) => ({
        title: words.deleteTitle,
        message: words.deleteMessage,
        run: async () => {
          await enqueue(deletion(id, name));
          announce(id, 'delete', strings.common.deleted);
          navigation.goBack();
        },
      })}
    />
  );
}
