import {
  NEWS_BODY_LIMIT,
  newsInputSchema,
  type NewsInput,
  type NewsItem,
} from '@hunting/core/news';
import { useState, type ReactElement } from 'react';
import { serverNow } from '../../../api/transport/serverClock';
import {
  deleteNews,
  saveNews,
  saveNewsImage,
  staffNewsList,
} from '../../../api/resources/news';
import {
  DateTimeField,
  Form,
  ListEditor,
  TextField,
  useZodForm,
  type Editing,
} from '../../../components/form';
import { toast } from '../../../components/ui';
import { newId } from '../../../helpers/ids';
import {
  useAppNavigation,
  type ScreenProps,
} from '../../../helpers/ui/navigation';
import { strings } from '../../../i18n';
import { ImageField } from './ImageField';

const text = strings.news.staff;

function NewsForm({ record, removal }: Editing<NewsItem>): ReactElement {
  const navigation = useAppNavigation();
  const [openedAt] = useState(() => new Date(serverNow()).toISOString());
  const form = useZodForm(
    newsInputSchema,
    record ?? { title: '', body: '', published_at: openedAt },
  );
  const { control } = form;
  const [image, setImage] = useState<string | null>();
  const [writeKey] = useState(newId);

  function leave(message: string): void {
    toast.success(message);
    navigation.goBack();
  }

  async function save(values: NewsInput): Promise<void> {
    const { id } = await saveNews(record ?? { writeKey }, values);
    if (image !== undefined) await saveNewsImage(id, image);
    leave(text.saved);
  }

  return (
    <Form
      form={form}
      unsaved={form.formState.isDirty || image !== undefined}
      onSubmit={save}
      removal={
        record &&
        removal && {
          ...removal,
          run: () => deleteNews(record.id).then(() => leave(text.deleted)),
        }
      }
    >
      <TextField control={control} name="title" label={text.itemTitle} />
      <TextField
        control={control}
        name="body"
        label={text.body}
        multiline
        limit={NEWS_BODY_LIMIT}
      />
      <ImageField
        storedPath={record?.image_path ?? null}
        picked={image}
        onChange={setImage}
      />
      <DateTimeField
        control={control}
        name="published_at"
        label={text.publishedAt}
        hint={text.publishedAtHint}
      />
    </Form>
  );
}

export function NewsEditorScreen({
  route,
}: ScreenProps<'NewsEditor'>): ReactElement {
  return (
    <ListEditor
      list={staffNewsList}
      id={route.params?.id}
      text={text}
      form={NewsForm}
    />
  );
}
