import { useState, type ReactElement } from 'react';
import { openScreen } from '../../../helpers/ui/navigation';
import { strings } from '../../../i18n';
import { GroundPickerSheet } from '../../grounds/GroundPickerSheet';
import { Sheet } from '../../ui';
import { Checklist } from './Checklist';

interface Props {
  visible: boolean;
  onClose: () => void;
}

/** Answers "can I leave coverage now?". A closed sheet has no content, so each opening checks afresh. */
export function FieldReadySheet({ visible, onClose }: Props): ReactElement {
  const [choosingGround, setChoosingGround] = useState(false);

  function chooseGround(): void {
    onClose();
    setChoosingGround(true);
  }

  return (
    <>
      <Sheet
        visible={visible}
        title={strings.fieldReady.title}
        onClose={onClose}
      >
        <Checklist
          onChooseGround={chooseGround}
          onOpen={(screen) => {
            onClose();
            openScreen(screen);
          }}
        />
      </Sheet>
      <GroundPickerSheet
        visible={choosingGround}
        onClose={() => setChoosingGround(false)}
      />
    </>
  );
}
