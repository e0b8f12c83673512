import { groupGrounds, orderGrounds } from '@hunting/core/grounds';
import { useMemo, useState, type ReactElement } from 'react';
import { isUnreachable } from '../../../api/transport/failure';
import { groundChoice } from '../../../api/resources/grounds/choice';
import { useMatches } from '../../../hooks/data/useMatches';
import { useChosenGround } from '../../../hooks/grounds/useChosenGround';
import { useFirstFix } from '../../../hooks/position/useFirstFix';
import {
  type ListedGround,
  useGroundActions,
  useGrounds,
} from '../../../hooks/grounds/useGrounds';
import { usePreference } from '../../../hooks/data/usePreference';
import { strings } from '../../../i18n';
import {
  failureMessage,
  List,
  Notice,
  SearchBar,
  Stack,
  useSearch,
} from '../../ui';
import { GroundRow } from './GroundRow';

interface Props {
  onChosen: () => void;
  onEdit: (id: string) => void;
}

/** Mounted only while the sheet is open, so the register and the location cost nothing otherwise. */
export function GroundChoices({ onChosen, onEdit }: Props): ReactElement {
  const words = strings.grounds.picker;
  const grounds = useGrounds();
  const { choose } = useGroundActions();
  const { ground: chosen } = useChosenGround();
  const [{ recentIds }] = usePreference(groundChoice);
  const from = useFirstFix();
  const { query, bar } = useSearch();
  const [loadingId, setLoadingId] = useState<string>();
  const [problem, setProblem] = useState<string>();

  const ordered = useMemo(
    () => orderGrounds(grounds.items, from),
    [grounds.items, from],
  );
  const found = useMatches(ordered, query, 'name', 'registry_code');
  const sections = useMemo(() => {
    const { mine, recent, others } = groupGrounds(found, recentIds);
    return [
      { title: words.mine, items: mine },
      { title: words.recent, items: recent },
      { title: from ? words.nearest : words.register, items: others },
    ];
  }, [found, recentIds, from, words]);

  async function pick(ground: ListedGround): Promise<void> {
    if (loadingId !== undefined) return;
    setLoadingId(ground.id);
    setProblem(undefined);
    try {
      await choose(ground);
      onChosen();
    } catch (failure) {
      setProblem(
        isUnreachable(failure)
          ? words.notOnPhone(ground.name)
          : failureMessage(failure),
      );
    }
    setLoadingId(undefined);
  }

  return (
    <List
      source={grounds}
      sections={sections}
      toolbar={
        <Stack gap="sm">
          <SearchBar label={words.filter} {...bar} />
          {problem !== undefined && (
            <Notice tone="danger" title={words.notChosen} message={problem} />
          )}
        </Stack>
      }
      header={
        chosen?.archived && (
          <Notice tone="warning" message={words.archived(chosen.name)} />
        )
      }
      empty={
        query === ''
          ? {
              compact: true,
              illustration: 'map',
              title: words.none,
              message: words.noneHint,
            }
          : {
              compact: true,
              illustration: 'search',
              title: words.noMatch,
              message: words.noMatchHint,
            }
      }
      renderItem={(ground) => (
        <GroundRow
          ground={ground}
          from={from}
          chosen={ground.id === chosen?.id}
          loading={ground.id === loadingId}
          onPress={() => void pick(ground)}
          onEdit={() => onEdit(ground.id)}
        />
      )}
    />
  );
}
