import type { Sponsor } from '@hunting/core/offers';
import { useQuery } from '@tanstack/react-query';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { logoQuery } from '../../../api/resources/offers/sponsorLogos';
import { sponsorIcons } from '../../../constants/sponsorIcons';
import { useSession } from '../../../context';
import { Icon } from '../../ui';
import { styles } from './styles';

interface Props {
  sponsor: Pick<Sponsor, 'category' | 'logo_path'>;
  size?: number;
  /** A picture that has been picked and not yet saved. */
  pickedUri?: string;
}

/** Decoration beside the sponsor's name. Its category's icon stands in for a missing logo. */
export function SponsorLogo({
  sponsor,
  size = 56,
  pickedUri,
}: Props): ReactElement {
  const { accountId } = useSession();
  const { data: storedUri } = useQuery({
    ...logoQuery(accountId ?? '', sponsor.logo_path ?? ''),
    enabled: accountId !== null && sponsor.logo_path !== null,
  });
  const uri = pickedUri ?? storedUri;
  return (
    <View
      aria-hidden
      style={[
        styles.frame,
        !uri && styles.standIn,
        { width: size, height: size },
      ]}
    >
      {uri ? (
        <Image
          testID="sponsor-logo"
          source={{ uri }}
          recyclingKey={uri}
          cachePolicy="memory"
          contentFit="contain"
          alt=""
          style={styles.logo}
        />
      ) : (
        <Icon name={sponsorIcons[sponsor.category]} size={size / 2} />
      )}
    </View>
  );
}
