import { useState, type ReactElement } from 'react';
import { useAppNavigation } from '../../helpers/ui/navigation';
import { strings } from '../../i18n';
import { Button, failureMessage, Notice, toast } from '../ui';

interface Props {
  label: string;
  disabled?: boolean;
  /** Queues what is ticked, and gives the words that confirm it. */
  onImport: () => Promise<string>;
}

/** Ends a file's review: it leaves the screen, or says why nothing was saved. */
export function ImportButton({ onImport, ...button }: Props): ReactElement {
  const navigation = useAppNavigation();
  const [saving, setSaving] = useState(false);
  const [problem, setProblem] = useState<string>();

  async function save(): Promise<void> {
    setSaving(true);
    try {
      toast.success(await onImport());
      navigation.goBack();
    } catch (failure) {
      setProblem(failureMessage(failure));
      setSaving(false);
    }
  }

  return (
    <>
      {problem !== undefined && (
        <Notice
          tone="danger"
          title={strings.common.notSaved}
          message={problem}
        />
      )}
      <Button {...button} loading={saving} onPress={() => void save()} />
    </>
  );
}
