import { useState, type ReactElement } from 'react';
import { useAppNavigation } from '../../../helpers/ui/navigation';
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
  const navigation = useAppNavigation();
  const [choosingGround, setChoosingGround] = useState(false);

  function chooseGround(): void {
    onClose();
    setChoosingGround(true);
  }

  function reviewUnsent(): void {
    onClose();
    navigation.navigate('Unsent');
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
          onReviewUnsent={reviewUnsent}
        />
      </Sheet>
      <GroundPickerSheet
        visible={choosingGround}
        onClose={() => setChoosingGround(false)}
      />
    </>
  );
}
