import { useState, type ReactElement, type ReactNode } from 'react';
import { colors } from '../../theme';
import { Icon, type IconName, MenuRow, Stack } from '../ui';
import { styles } from './styles';

interface Props {
  icon: IconName;
  label: string;
  /** What the fields say at present. */
  description: string;
  startsOpen: boolean;
  children: ReactNode;
}

/** Folded away while the guesses stand, so that what the file holds is in view. */
export function FoldedFields({
  startsOpen,
  children,
  ...row
}: Props): ReactElement {
  const [open, setOpen] = useState(startsOpen);
  return (
    <>
      <MenuRow
        {...row}
        trailing={
          <Icon
            name={open ? 'chevron-up' : 'chevron-down'}
            color={colors.muted}
          />
        }
        onPress={() => setOpen(!open)}
      />
      {open && <Stack style={styles.pickers}>{children}</Stack>}
    </>
  );
}
