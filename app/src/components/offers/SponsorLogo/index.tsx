import type { Sponsor } from '@hunting/core/offers';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { sponsorIcons } from '../../../constants/sponsorIcons';
import { ServerImage } from '../../photos/ServerImage';
import { Icon } from '../../ui';
import { styles } from './styles';

interface Props {
  sponsor: Pick<Sponsor, 'category' | 'logo_path'>;
  size?: number;
}

/** Decoration beside the sponsor's name. Its category's icon stands in for a missing logo. */
export function SponsorLogo({ sponsor, size = 56 }: Props): ReactElement {
  const frame = [styles.frame, { width: size, height: size }];
  const standIn = (
    <View aria-hidden style={[frame, styles.standIn]}>
      <Icon name={sponsorIcons[sponsor.category]} size={size / 2} />
    </View>
  );
  return sponsor.logo_path === null ? (
    standIn
  ) : (
    <ServerImage
      path={sponsor.logo_path}
      fit="contain"
      style={frame}
      placeholder={standIn}
    />
  );
}
