import { useRef, useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Dropdown, type IDropdownRef } from 'react-native-element-dropdown';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { nameDialogAround } from '../../../helpers/ui/nameDialog';
import { strings } from '../../../i18n';
import { colors, spacing } from '../../../theme';
import { MenuRow, type Choice } from '../../ui';
import { FieldFrame, PickerBox, type FrameProps } from '../FieldFrame';
import { styles } from './styles';

export interface SelectProps<Value extends string> extends Omit<
  FrameProps,
  'children'
> {
  options: readonly Choice<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value | null) => void;
  /** Adds a first option with this label, which gives null. */
  noneLabel?: string;
}

const NONE = '';
const TALLEST_LIST = 340;

/** A dropdown outside a form. The library's own box and rows have no roles, so ours stand in. */
export function Select<Value extends string>({
  options,
  value,
  onChange,
  noneLabel,
  ...frame
}: SelectProps<Value>): ReactElement {
  const dropdown = useRef<IDropdownRef>(null);
  const box = useRef<View>(null);
  const screen = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const [room, setRoom] = useState({ above: 0, below: TALLEST_LIST });
  const upwards = room.below < Math.min(room.above, TALLEST_LIST);
  const choices: Choice[] =
    noneLabel === undefined
      ? [...options]
      : [{ value: NONE, label: noneLabel }, ...options];
  const chosen = choices.find((choice) => choice.value === (value ?? NONE));

  // By itself the library opens downwards into as little as 100 px.
  function open(): void {
    box.current?.measureInWindow((_x, top, _width, height) => {
      setRoom({
        above: top - insets.top - spacing.md,
        below: screen.height - top - height - insets.bottom - spacing.md,
      });
      dropdown.current?.open();
    });
  }

  function choose(choice: Choice): void {
    dropdown.current?.close();
    onChange(choice.value === NONE ? null : (choice.value as Value));
  }

  return (
    <FieldFrame {...frame}>
      <View ref={box} collapsable={false}>
        <Dropdown
          ref={dropdown}
          data={choices}
          labelField="label"
          valueField="value"
          onChange={choose}
          mode="auto"
          dropdownPosition={upwards ? 'top' : 'bottom'}
          maxHeight={Math.min(upwards ? room.above : room.below, TALLEST_LIST)}
          autoScroll={false}
          inverted={false}
          placeholder=""
          placeholderStyle={styles.hidden}
          selectedTextStyle={styles.hidden}
          containerStyle={styles.list}
          activeColor={colors.surface}
          flatListProps={{
            role: 'radiogroup',
            ListHeaderComponent: (
              <View ref={(view) => nameDialogAround(view, frame.label)} />
            ),
            accessibilityLabel: frame.label,
          }}
          renderLeftIcon={() => (
            <PickerBox
              label={frame.label}
              value={chosen?.label}
              placeholder={strings.common.choose}
              icon="chevron-down"
              invalid={frame.error !== undefined}
              onPress={open}
            />
          )}
          renderRightIcon={() => null}
          renderItem={(choice: Choice) => (
            <MenuRow
              label={choice.label}
              icon={choice.icon}
              selected={choice === chosen}
              onPress={() => choose(choice)}
            />
          )}
        />
      </View>
    </FieldFrame>
  );
}
