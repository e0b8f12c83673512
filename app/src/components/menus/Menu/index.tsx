import type { Access } from '@hunting/core/api';
import { Fragment, type ReactElement } from 'react';
import { useSession } from '../../../context';
import { openScreen, type ScreenName } from '../../../helpers/ui/navigation';
import { Card, Divider, MenuRow, type IconName } from '../../ui';

export interface MenuItem {
  screen: ScreenName;
  label: string;
  description: string;
  icon: IconName;
  /** The row shows a lock to anyone without it. */
  access?: Access;
  /** A hook that counts what is unread or waiting. Called only with access. */
  useCount?: () => number;
}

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
  const isOpen = ({ access = 'anyone' }: MenuItem): boolean => can(access);
  return (
    <Card flush>
      {items.map((item, index) => (
        <Fragment key={item.screen}>
          {index > 0 && <Divider />}
          {item.useCount && isOpen(item) ? (
            <CountedRow item={item} useCount={item.useCount} />
          ) : (
            <EntryRow item={item} locked={!isOpen(item)} />
          )}
        </Fragment>
      ))}
    </Card>
  );
}
