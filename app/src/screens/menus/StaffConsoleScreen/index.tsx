import { use, type ReactElement } from 'react';
import { Menu } from '../../../components/menus/Menu';
import { Screen } from '../../../components/ui';
import { MenusContext } from '../../../context/menus';

export function StaffConsoleScreen(): ReactElement {
  return (
    <Screen>
      <Menu items={use(MenusContext).staffMenu} />
    </Screen>
  );
}
