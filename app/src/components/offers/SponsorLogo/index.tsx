import type { Sponsor } from '@hunting/core/offers';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { sponsorIcons } from '../../../constants/sponsorIcons';
import { ServerImage } from '../../photos/ServerImage';
import { Icon } from '../../ui';
import { LOGO_SIZE, styles } from './styles';

interface Props {
  sponsor: Pick<Sponsor, 'category' | 'logo_path'>;
}

/** Decoration beside the sponsor's name. Its category's icon stands in for a missing logo. */
export function SponsorLogo({ sponsor }: Props): ReactElement {
  const standIn = (
    <View aria-hidden style={[styles.frame, styles.standIn]}>
      <Icon name={sponsorIcons[sponsor.category]} size={LOGO_SIZE / 2} />
    </View>
  );
  return sponsor.logo_path === null ? (
    standIn
  ) : (
    <ServerImage
      path={sponsor.logo_path}
      fit="contain"
      style={styles.frame}
      placeholder={standIn}
    />
  );
}
