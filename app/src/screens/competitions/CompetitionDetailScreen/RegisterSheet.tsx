import type { Competition } from '@hunting/core/competitions';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement } from 'react';
import { register } from '../../../api/resources/competitions';
import {
  Button,
  Chips,
  failureMessage,
  Notice,
  Sheet,
  Text,
  type SheetControl,
} from '../../../components/ui';
import { useConnectivity } from '../../../hooks/data/useConnectivity';
import { useStableHandler } from '../../../hooks/ui/useStableHandler';
import { strings } from '../../../i18n';

export function RegisterSheet({
  sheet,
  competition,
  registered,
}: {
  sheet: SheetControl;
  competition: Competition;
  registered: boolean;
}): ReactElement {
  const text = strings.competitions;
  const { close, props } = sheet;
  const { id, title, categories, places_left } = competition;
  const [chosen, setChosen] = useState<string>();
  const category = categories.length === 1 ? categories[0] : chosen;
  const { mutate, reset, isPending, error } = useMutation({
    mutationFn: async () => {
      if (category === undefined) throw new Error(text.chooseCategory);
      await register(id, category);
    },
    onSuccess: close,
  });

  const { connected } = useConnectivity();
  const forgetFailure = useStableHandler(() => void (error && reset()));
  useEffect(forgetFailure, [forgetFailure, props.visible, category]);
  useEffect(() => {
    if (connected) forgetFailure();
  }, [forgetFailure, connected]);
  // A refresh may show that an unanswered request got through.
  useEffect(() => {
    if (registered) close();
  }, [registered, close]);

  return (
    <Sheet
      {...props}
      title={text.register}
      footer={
        <>
          {error && <Notice tone="danger" message={failureMessage(error)} />}
          <Button
            label={text.confirm}
            loading={isPending}
            onPress={() => mutate()}
          />
        </>
      }
    >
      <Text variant="strong">{title}</Text>
      {places_left === 0 && !registered && (
        <Notice tone="warning" message={text.willWait} />
      )}
      <Text variant="label">{text.category}</Text>
      <Chips
        wrap
        label={text.category}
        options={categories.map((value) => ({ value, label: value }))}
        value={category}
        onChange={setChosen}
      />
    </Sheet>
  );
}
