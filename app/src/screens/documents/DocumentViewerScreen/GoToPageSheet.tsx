import { useState, type ReactElement } from 'react';
import { LabelledInput } from '../../../components/form';
import { Button, Sheet, type SheetControl } from '../../../components/ui';
import { strings } from '../../../i18n';

interface Props {
  sheet: SheetControl;
  pages: number;
  goTo: (page: number) => void;
}

export function GoToPageSheet({ sheet, pages, goTo }: Props): ReactElement {
  const { viewer } = strings.documents;
  const [typed, setTyped] = useState('');
  const [refused, setRefused] = useState(false);
  const range = viewer.pageRange(pages);

  function go(): void {
    const page = Number(typed);
    const valid = Number.isInteger(page) && page >= 1 && page <= pages;
    setRefused(!valid);
    if (!valid) return;
    goTo(page);
    setTyped('');
    sheet.close();
  }

  return (
    <Sheet
      title={viewer.goTo}
      {...sheet.props}
      footer={<Button label={viewer.go} onPress={go} />}
    >
      <LabelledInput
        autoFocus
        inputMode="numeric"
        enterKeyHint="go"
        label={viewer.pageNumber}
        hint={refused ? undefined : range}
        error={refused ? range : undefined}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={go}
      />
    </Sheet>
  );
}
