import { NEWS_BODY_LIMIT, newsInputSchema } from '@hunting/core/news';
import { useState, type ReactElement } from 'react';
import { staffNews } from '../../../api/resources/news';
import { serverNow } from '../../../api/transport/serverClock';
import { RecordEditor, withFile } from '../../../components/staffRecords';
import type { ScreenProps } from '../../../helpers/ui/navigation';
import { strings } from '../../../i18n';

const schema = newsInputSchema.extend(withFile);

export function NewsEditorScreen({
  route,
}: ScreenProps<'NewsEditor'>): ReactElement {
  const text = strings.news.staff;
  const [openedAt] = useState(() => new Date(serverNow()).toISOString());
  return (
    <RecordEditor
      kind={staffNews}
      id={route.params?.id}
      schema={schema}
      text={text}
      listScreen="StaffNews"
      initial={{ published_at: openedAt }}
      valuesOf={({ image_path }) => ({ file: image_path })}
      fields={() => [
        { name: 'title', label: text.itemTitle },
        {
          name: 'body',
          label: text.body,
          multiline: true,
          limit: NEWS_BODY_LIMIT,
        },
        { name: 'file', label: text.image, type: 'file' },
        {
          name: 'published_at',
          label: text.publishedAt,
          hint: text.publishedAtHint,
          type: 'dateTime',
        },
      ]}
    />
  );
}
