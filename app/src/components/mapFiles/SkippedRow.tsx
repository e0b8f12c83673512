import type { SkippedFeature } from '@hunting/core/grounds';
import { useMemo, type ReactElement } from 'react';
import { strings, translated } from '../../i18n';
import { Divider, List, MenuRow, Sheet, Text, useSheet } from '../ui';

/** Says how much of the file is left out, and opens the list of it. */
export function SkippedRow({
  skipped,
  count = skipped.length,
}: {
  skipped: SkippedFeature[];
  /** When the server listed only the first. */
  count?: number | undefined;
}): ReactElement | null {
  const words = strings.mapFiles;
  const sheet = useSheet();
  const items = useMemo(
    () => skipped.map((item, index) => ({ ...item, id: String(index) })),
    [skipped],
  );
  if (items.length === 0) return null;
  return (
    <>
      <Divider />
      <MenuRow
        icon="alert-outline"
        tone="warning"
        label={words.skipped(count)}
        onPress={sheet.open}
      />
      <Sheet tall flush title={words.skippedTitle} {...sheet.props}>
        <List
          items={items}
          after={
            count > items.length && (
              <Text>{words.moreSkipped(count - items.length)}</Text>
            )
          }
          empty={{ title: words.skippedTitle }}
          renderItem={({ name, reason }) => (
            <>
              <Text variant="strong">{name}</Text>
              <Text variant="caption">{translated(reason)}</Text>
            </>
          )}
        />
      </Sheet>
    </>
  );
}
