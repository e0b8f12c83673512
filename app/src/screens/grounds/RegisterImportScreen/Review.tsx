import {
  type RegisterChange,
  registerChangeSchema,
  type RegisterListing,
} from '@hunting/core/grounds';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import {
  applyRegister,
  registerChangesPath,
} from '../../../api/resources/grounds/register';
import { isRefusal, UnknownOutcome } from '../../../api/transport/client';
import { useLeaveGuard } from '../../../components/form';
import {
  describeNotes,
  GroundCard,
} from '../../../components/grounds/GroundFile';
import { useTicks } from '../../../components/mapFiles';
import {
  Button,
  Chips,
  confirm,
  EmptyState,
  failureMessage,
  failureTitle,
  List,
  Notice,
  ProgressBar,
  Screen,
  Stack,
  Text,
} from '../../../components/ui';
import { useAppNavigation } from '../../../helpers/ui/navigation';
import { usePagedList } from '../../../hooks/data/useLive';
import { strings } from '../../../i18n';

const LISTINGS: RegisterListing[] = [
  'new',
  'changed',
  'missing',
  'unchanged',
  'unread',
  'to_check',
];
/** Offered only when they hold a ground. */
const RARE_LISTINGS: RegisterListing[] = ['unread', 'to_check'];

interface Props {
  importId: string;
  counts: Record<RegisterListing, number>;
  fileCard: ReactElement;
  onReread: () => void;
}

function areaOf({ kind, area_ha, previous_area_ha }: RegisterChange): string {
  return kind === 'changed' &&
    previous_area_ha !== null &&
    previous_area_ha !== area_ha
    ? strings.grounds.register.areaChange(previous_area_ha, area_ha)
    : strings.grounds.hectares(area_ha);
}

function notesOf({ name, previous_name, notes }: RegisterChange): string[] {
  const renamed = previous_name !== null && previous_name !== name;
  return [
    ...(renamed ? [strings.grounds.register.renamed(previous_name)] : []),
    ...(notes ? describeNotes(notes) : []),
  ];
}

export function Review({
  importId,
  counts,
  fileCard,
  onReread,
}: Props): ReactElement {
  const words = strings.grounds.register;
  const navigation = useAppNavigation();
  const [kind, setKind] = useState(
    LISTINGS.find((listing) => counts[listing] > 0) ?? 'new',
  );
  const { ticked, toggle } = useTicks<string>([]);
  const {
    mutate,
    data,
    error,
    isPending: applying,
  } = useMutation({
    mutationFn: () => applyRegister(importId, [...ticked]),
  });
  const applied = data?.counts;
  const changes = usePagedList({
    path: registerChangesPath(importId),
    query: { kind },
    item: registerChangeSchema,
    enabled: !applying && !applied,
  });
  const inDoubt = applying || error instanceof UnknownOutcome;
  useLeaveGuard(ticked.size > 0 && !applied, undefined, inDoubt);
  const summary = words.summary(counts.new, counts.changed, ticked.size);
  const matchesNothing =
    counts.new > 0 &&
    counts.missing > 0 &&
    counts.changed + counts.unchanged === 0;

  async function apply(): Promise<void> {
    const sure = await confirm({
      title: words.confirmTitle,
      message: [
        summary,
        matchesNothing && words.noMatch,
        counts.to_check > 0 && words.toCheck(counts.to_check),
      ]
        .filter(Boolean)
        .join(' '),
      confirmLabel: words.confirm,
    });
    if (sure) mutate();
  }

  if (applied) {
    return (
      <Screen>
        <EmptyState
          illustration="done"
          title={words.applied}
          message={words.summary(applied.new, applied.changed, applied.missing)}
          action={{
            label: strings.common.done,
            onPress: () => navigation.goBack(),
          }}
        />
      </Screen>
    );
  }

  return (
    <List
      source={{ ...changes, loading: changes.loading || changes.outdated }}
      items={changes.outdated ? [] : changes.items}
      extraData={ticked}
      empty={{ compact: true, title: words.emptyListing }}
      header={
        <Stack>
          {fileCard}
          {matchesNothing && <Notice tone="warning" message={words.noMatch} />}
          <Chips
            wrap
            label={words.show}
            value={kind}
            onChange={setKind}
            options={LISTINGS.filter(
              (listing) =>
                !RARE_LISTINGS.includes(listing) || counts[listing] > 0,
            ).map((listing) => ({
              value: listing,
              label: words.listing(words.listings[listing], counts[listing]),
            }))}
          />
          {kind === 'missing' && counts.missing > 0 && (
            <Notice message={words.missingHint} />
          )}
          {kind === 'unread' && <Notice message={words.unreadHint} />}
        </Stack>
      }
      renderItem={(change) => (
        <GroundCard
          name={change.name}
          code={change.registry_code}
          area={areaOf(change)}
          boundary={change.sketch}
          notes={notesOf(change)}
          tick={
            change.kind === 'missing'
              ? {
                  label: words.archive(change.name),
                  ticked: ticked.has(change.id),
                  onPress: () => toggle(change.id),
                }
              : undefined
          }
        />
      )}
      footer={
        <>
          {error && (
            <Notice
              tone="danger"
              title={failureTitle(error, words.notApplied)}
              message={failureMessage(error)}
            />
          )}
          <Text variant="label" centered>
            {applying ? words.applying : summary}
          </Text>
          {applying && <ProgressBar label={words.applying} />}
          {isRefusal(error, 'register_changed') ? (
            <Button label={words.readAgain} onPress={onReread} />
          ) : (
            <Button
              label={words.apply}
              loading={applying}
              disabled={counts.new + counts.changed + ticked.size === 0}
              onPress={() => void apply()}
            />
          )}
        </>
      }
    />
  );
}
