import { reportedGroundsSchema } from '@hunting/core/incidents';
import type { ReactElement } from 'react';
import { TRIAGE_PATH } from '../../../api/resources/incidents';
import { FieldFrame, PickerBox } from '../../../components/form';
import {
  List,
  MenuRow,
  SearchBar,
  Sheet,
  useSearch,
  useSheet,
} from '../../../components/ui';
import { useLiveRecord } from '../../../hooks/data/useLive';
import { useMatches } from '../../../hooks/data/useMatches';
import { strings } from '../../../i18n';

const { triage } = strings.incidents;

export interface NamedGround {
  id: string;
  name: string;
}

interface Props {
  value?: NamedGround;
  onChange: (ground?: NamedGround) => void;
}

export function GroundFilter({ value, onChange }: Props): ReactElement {
  const sheet = useSheet();
  const search = useSearch();
  const source = useLiveRecord({
    path: `${TRIAGE_PATH}/grounds`,
    schema: reportedGroundsSchema,
    enabled: sheet.props.visible,
  });
  const reported = source.record?.grounds ?? [];
  const grounds = useMatches(reported, search.query, 'name', 'registry_code');

  function choose(ground?: NamedGround): void {
    onChange(ground);
    sheet.close();
  }

  return (
    <FieldFrame label={triage.ground}>
      <PickerBox
        label={triage.ground}
        value={value?.name ?? triage.anyGround}
        placeholder=""
        icon="chevron-down"
        onPress={sheet.open}
      />
      <Sheet tall flush title={triage.ground} {...sheet.props}>
        <List
          source={source}
          toolbar={<SearchBar label={triage.findGround} {...search.bar} />}
          header={
            <MenuRow
              label={triage.anyGround}
              selected={!value}
              onPress={() => choose(undefined)}
            />
          }
          items={grounds}
          extraData={value}
          renderItem={(ground) => (
            <MenuRow
              label={ground.name}
              description={ground.registry_code ?? undefined}
              selected={ground.id === value?.id}
              onPress={() => choose(ground)}
            />
          )}
          empty={{ compact: true, title: triage.noGrounds }}
        />
      </Sheet>
    </FieldFrame>
  );
}
