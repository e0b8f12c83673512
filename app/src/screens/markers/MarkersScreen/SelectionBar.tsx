import type { ReactElement } from 'react';
import { deletion } from '../../../api/resources/markers/writes';
import {
  Button,
  confirm,
  Icon,
  type IconName,
  Notice,
  ProgressBar,
  Row,
  Sheet,
  type SheetControl,
  Stack,
  Text,
  Touchable,
  useSheet,
} from '../../../components/ui';
import type { OwnMarker } from '../../../hooks/markers/useMarkers';
import { strings } from '../../../i18n';
import { colors } from '../../../theme';
import { IntervalForm, NoteForm, TypeChoices } from './SelectionForms';
import { styles } from './styles';
import { useChangeSeveral, type WriteOf } from './useChangeSeveral';
import { MOST_SELECTED, type Selection } from './useSelection';

const words = strings.markers.several;

interface Action {
  name: keyof typeof words.actions;
  icon: IconName;
  onPress: () => void;
}

function ActionButton({
  name,
  icon,
  onPress,
  disabled,
}: Action & { disabled: boolean }): ReactElement {
  const color = name === 'delete' ? colors.danger : colors.primary;
  return (
    <Touchable
      aria-label={words.actions[name]}
      disabled={disabled}
      onPress={onPress}
      style={[styles.action, disabled && styles.disabled]}
    >
      <Icon name={icon} color={color} />
      <Text variant="label" maxFontSizeMultiplier={1.3} style={{ color }}>
        {words.actions[name]}
      </Text>
    </Touchable>
  );
}

interface Props {
  selection: Selection;
  listed: OwnMarker[];
}

/** What can be done to the selected markers. */
export function SelectionBar({ selection, listed }: Props): ReactElement {
  const { change, progress, problem } = useChangeSeveral(selection);
  const typeSheet = useSheet();
  const intervalSheet = useSheet();
  const checkSheet = useSheet();
  const count = selection.markers.length;
  const hasAll = count >= Math.min(listed.length, MOST_SELECTED);

  // The bar goes when the change is stored, and must not take an open sheet with it.
  const changeAfter = (sheet: SheetControl) => (writeOf: WriteOf) =>
    sheet.closeThen(() => void change('edit', writeOf));

  async function remove(): Promise<void> {
    const isSure = await confirm({
      title: words.deleteTitle(count),
      message: words.deleteMessage,
      confirmLabel: words.deleteLabel(count),
      destructive: true,
    });
    if (isSure) await change('delete', deletion);
  }

  const actions: Action[] = [
    { name: 'type', icon: 'shape-outline', onPress: typeSheet.open },
    { name: 'interval', icon: 'calendar-sync', onPress: intervalSheet.open },
    { name: 'check', icon: 'check-circle-outline', onPress: checkSheet.open },
    { name: 'delete', icon: 'delete-outline', onPress: () => void remove() },
  ];

  return (
    <Stack gap="xs">
      {problem && <Notice tone="danger" {...problem} />}
      {progress === null ? (
        <Row wrap justify="space-between">
          <Text variant="title" aria-live="polite" maxFontSizeMultiplier={1.5}>
            {words.selected(count)}
          </Text>
          <Button
            variant="text"
            label={
              hasAll
                ? words.none
                : listed.length > MOST_SELECTED
                  ? words.first(MOST_SELECTED)
                  : words.all
            }
            onPress={() => selection.select(hasAll ? [] : listed)}
          />
        </Row>
      ) : (
        <ProgressBar label={words.storing} progress={progress} />
      )}
      <Row gap="xs">
        {actions.map((action) => (
          <ActionButton
            key={action.name}
            {...action}
            disabled={count === 0 || progress !== null}
          />
        ))}
      </Row>
      <Sheet {...typeSheet.props} flush title={words.typeTitle(count)}>
        <TypeChoices onChosen={changeAfter(typeSheet)} />
      </Sheet>
      <Sheet {...intervalSheet.props} title={words.intervalTitle(count)}>
        <IntervalForm onChosen={changeAfter(intervalSheet)} />
      </Sheet>
      <Sheet {...checkSheet.props} title={words.checkTitle(count)}>
        <NoteForm onChosen={changeAfter(checkSheet)} />
      </Sheet>
    </Stack>
  );
}
