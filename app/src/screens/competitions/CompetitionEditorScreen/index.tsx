import { competitionSchema } from '@hunting/core/competitions';
import { useLayoutEffect, type ReactElement } from 'react';
import { STAFF_COMPETITIONS } from '../../../api/resources/competitions';
import { Placeholder, Screen } from '../../../components/ui';
import type { ScreenProps } from '../../../helpers/ui/navigation';
import { useLiveRecord } from '../../../hooks/data/useLive';
import { strings } from '../../../i18n';
import { CompetitionForm } from './CompetitionForm';

export function CompetitionEditorScreen({
  navigation,
  route,
}: ScreenProps<'CompetitionEditor'>): ReactElement {
  const id = route.params?.id;
  const source = useLiveRecord({
    path: `${STAFF_COMPETITIONS}/${id}`,
    schema: competitionSchema,
    enabled: id !== undefined,
  });

  useLayoutEffect(() => {
    if (id) navigation.setOptions({ title: strings.competitions.staff.edit });
  }, [navigation, id]);

  return id && !source.record ? (
    <Screen>
      <Placeholder source={source} />
    </Screen>
  ) : (
    <CompetitionForm saved={source.record} />
  );
}
