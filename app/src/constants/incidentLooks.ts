import type { IncidentCategory, IncidentStatus } from '@hunting/core/incidents';
import type { Tone } from '../theme';
import type { IconName } from './icons';

export const categoryIcons: Record<IncidentCategory, IconName> = {
  poaching_suspicion: 'crosshairs-off',
  damaged_infrastructure: 'fence',
  injured_or_dead_animal: 'paw',
  fire_risk: 'fire',
  other: 'alert-outline',
};

export const statusLooks: Record<
  IncidentStatus,
  { tone: Tone; icon: IconName }
> = {
  submitted: { tone: 'brand', icon: 'inbox-arrow-down' },
  in_review: { tone: 'info', icon: 'eye-outline' },
  resolved: { tone: 'success', icon: 'check-circle-outline' },
  dismissed: { tone: 'neutral', icon: 'close-circle-outline' },
};
