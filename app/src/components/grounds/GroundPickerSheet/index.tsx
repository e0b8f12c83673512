import { useRef, type ReactElement } from 'react';
import { useAppNavigation } from '../../../helpers/ui/navigation';
import { strings } from '../../../i18n';
import { Button, Row, Sheet } from '../../ui';
import { GroundChoices } from './GroundChoices';
import { styles } from './styles';

interface Props {
  visible: boolean;
  onClose: () => void;
}

export function GroundPickerSheet({ visible, onClose }: Props): ReactElement {
  const words = strings.grounds.picker;
  const navigation = useAppNavigation();
  const next = useRef<() => void>(undefined);

  function closeThen(action: () => void): void {
    next.current = action;
    onClose();
  }

  return (
    <Sheet
      tall
      flush
      visible={visible}
      title={words.title}
      onClose={onClose}
      onHidden={() => {
        next.current?.();
        next.current = undefined;
      }}
      footer={
        <Row wrap>
          <Button
            variant="secondary"
            icon="file-import-outline"
            label={words.importFile}
            accessibilityLabel={words.importLabel}
            style={styles.way}
            onPress={() => closeThen(() => navigation.navigate('GroundImport'))}
          />
          <Button
            variant="secondary"
            icon="vector-polygon"
            label={words.draw}
            accessibilityLabel={words.drawLabel}
            style={styles.way}
            onPress={() => closeThen(() => navigation.navigate('GroundDraw'))}
          />
        </Row>
      }
    >
      <GroundChoices
        onChosen={onClose}
        onEdit={(id) =>
          closeThen(() => navigation.navigate('GroundEditor', { id }))
        }
      />
    </Sheet>
  );
}
