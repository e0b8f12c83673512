import { formatInstant } from '@hunting/core/dates';
import { type Incident, type TimelineEntry } from '@hunting/core/incidents';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { statusLooks } from '../../constants/incidentLooks';
import { useFederation } from '../../context';
import { strings } from '../../i18n';
import { tones, type Tone } from '../../theme';
import { Icon, Row, Stack, Text, type IconName } from '../ui';
import { styles } from './styles';

const { detail, review } = strings.incidents;

/** Staff also get who made each entry, and its internal note. */
type Entry = TimelineEntry & {
  by?: string | null;
  internal_note?: string | null;
};

interface Step extends Partial<Entry> {
  at: string;
  title: string;
  tone: Tone;
  icon: IconName;
}

function stepOf(entry: Entry): Step {
  return entry.status
    ? {
        ...entry,
        title: strings.shared.incidentStatus[entry.status],
        ...statusLooks[entry.status],
      }
    : {
        ...entry,
        title: detail.noteFromStaff,
        tone: 'neutral',
        icon: 'message-text-outline',
      };
}

function Note({
  text,
  label,
  tone,
}: {
  text: string;
  label?: string;
  tone: Tone;
}): ReactElement {
  return (
    <View style={[styles.note, { backgroundColor: tones[tone].soft }]}>
      {label !== undefined && (
        <Text variant="label" tone={tone}>
          {label}
        </Text>
      )}
      <Text selectable>{text}</Text>
    </View>
  );
}

function StepRow({ step, last }: { step: Step; last: boolean }): ReactElement {
  const { timeZone } = useFederation();
  const forStaff = step.by !== undefined;
  const when = formatInstant(timeZone, step.at);
  return (
    <Row role="listitem" gap="md" align="stretch">
      <View style={styles.rail}>
        <View style={[styles.dot, { backgroundColor: tones[step.tone].soft }]}>
          <Icon name={step.icon} size={18} color={tones[step.tone].text} />
        </View>
        {!last && <View style={styles.line} />}
      </View>
      <Stack grow gap="xs" style={!last && styles.step}>
        <Text variant="strong">{step.title}</Text>
        <Text variant="caption">
          {forStaff ? `${when} · ${step.by ?? review.formerStaff}` : when}
        </Text>
        {step.staff_note ? (
          <Note
            tone="brand"
            label={forStaff ? review.staffNote : undefined}
            text={step.staff_note}
          />
        ) : null}
        {step.internal_note ? (
          <Note
            tone="warning"
            label={review.internalNote}
            text={step.internal_note}
          />
        ) : null}
      </Stack>
    </Row>
  );
}

interface Props {
  incident: Pick<Incident, 'reference' | 'seen_at' | 'created_at'>;
  entries: Entry[];
}

export function Timeline({ incident, entries }: Props): ReactElement {
  const steps: Step[] = [
    {
      at: incident.seen_at,
      title: detail.seen,
      tone: 'neutral',
      icon: 'binoculars',
    },
  ];
  if (incident.reference !== '') {
    steps.push({
      at: incident.created_at,
      title: detail.received,
      ...statusLooks.submitted,
    });
  }
  steps.push(...entries.map(stepOf));
  return (
    <View role="list">
      {steps.map((step, index) => (
        <StepRow key={index} step={step} last={index === steps.length - 1} />
      ))}
    </View>
  );
}
