import { useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import { Dropdown, type IDropdownRef } from 'react-native-element-dropdown';
import { nameDialogAround } from '../../../helpers/ui/nameDialog';
import { strings } from '../../../i18n';
import { colors } from '../../../theme';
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

/** A dropdown outside a form. The library's own box and rows have no roles, so ours stand in. */
export function Select<Value extends string>({
  options,
  value,
  onChange,
  noneLabel,
  ...frame
}: SelectProps<Value>): ReactElement {
  const dropdown = useRef<IDropdownRef>(null);
  const choices: Choice[] =
    noneLabel === undefined
      ? [...options]
      : [{ value: NONE, label: noneLabel }, ...options];
  const chosen = choices.find((choice) => choice.value === (value ?? NONE));

  function choose(choice: Choice): void {
    dropdown.current?.close();
    onChange(choice.value === NONE ? null : (choice.value as Value));
  }

  return (
    <FieldFrame {...frame}>
      <Dropdown
        ref={dropdown}
        data={choices}
        labelField="label"
        valueField="value"
        onChange={choose}
        mode="auto"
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
            onPress={() => dropdown.current?.open()}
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
    </FieldFrame>
  );
}
