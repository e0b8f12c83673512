import { useState, type ReactElement } from 'react';
import type { CachedList, Identified } from '../../api/storage/cache';
import { deleteFromList, saveToList } from '../../api/resources/editableList';
import { newId } from '../../helpers/ids';
import { useAppNavigation } from '../../helpers/ui/navigation';
import { useCachedList } from '../../hooks/data/useCached';
import { Placeholder, Screen, toast } from '../ui';
import type { Removal } from './Form';

export interface Editing<Row> {
  /** Undefined for a new record. */
  record?: Row;
  onSubmit: (values: unknown) => Promise<void>;
  removal?: Removal;
}

interface Props<Row> {
  list: CachedList<Row>;
  id?: string;
  text: Record<'saved' | 'deleted' | 'deleteTitle' | 'deleteMessage', string>;
  form: (editing: Editing<Row>) => ReactElement;
}

/** Finds the record that a staff form edits, and saves or deletes it. */
export function ListEditor<Row extends Identified>({
  list,
  id,
  text,
  form: RecordForm,
}: Props<Row>): ReactElement {
  const navigation = useAppNavigation();
  const source = useCachedList(list);
  const found = source.items.find((row) => row.id === id);
  // Held on to, so that a record deleted meanwhile takes no typed text with it.
  const [record, setRecord] = useState(found);
  if (found && !record) setRecord(found);
  const [writeKey] = useState(newId);

  if (id !== undefined && !record) {
    return (
      <Screen>
        <Placeholder source={source} />
      </Screen>
    );
  }

  async function finish(work: Promise<void>, message: string): Promise<void> {
    await work;
    toast.success(message);
    navigation.goBack();
  }

  return (
    <RecordForm
      record={record}
      onSubmit={(values) =>
        finish(saveToList(list, record ?? { writeKey }, values), text.saved)
      }
      removal={
        record && {
          title: text.deleteTitle,
          message: text.deleteMessage,
          run: () => finish(deleteFromList(list, record.id), text.deleted),
        }
      }
    />
  );
}
