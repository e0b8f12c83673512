import { Fragment, type ReactElement } from 'react';
import { useSession } from '../../../context';
import type { MenuItem } from '../../../context/menus';
import { openScreen } from '../../../helpers/ui/navigation';
import { Card, Divider, MenuRow } from '../../ui';

interface RowProps {
  item: MenuItem;
  count?: number;
  locked?: boolean;
}

function EntryRow({
  item: { screen, label, description, icon },
  ...state
}: RowProps): ReactElement {
  return (
    <MenuRow
      {...state}
      label={label}
      description={description}
      icon={icon}
      onPress={() => openScreen(screen)}
    />
  );
}

function CountedRow({
  item,
  useCount,
}: {
  item: MenuItem;
  useCount: () => number;
}): ReactElement {
  return <EntryRow item={item} count={useCount()} />;
}

export function Menu({ items }: { items: MenuItem[] }): ReactElement {
  const { can } = useSession();
  return (
    <Card flush>
      {items.map((item, index) => (
        <Fragment key={item.screen}>
          {index > 0 && <Divider />}
          {item.useCount && can(item.access) ? (
            <CountedRow item={item} useCount={item.useCount} />
          ) : (
            <EntryRow item={item} locked={!can(item.access)} />
          )}
        </Fragment>
      ))}
    </Card>
  );
}
