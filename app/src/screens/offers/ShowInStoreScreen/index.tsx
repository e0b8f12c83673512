import { formatDay } from '@hunting/core/dates';
import { useEffect, useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { refreshSoon } from '../../../api/storage/changes';
import { Barcode } from '../../../components/offers/ScanCodes';
import {
  Badge,
  Notice,
  PlaceholderScreen,
  Screen,
  Text,
} from '../../../components/ui';
import { useSession } from '../../../context';
import type { ScreenProps } from '../../../helpers/ui/navigation';
import { useOffer } from '../../../hooks/offers/useOffers';
import { strings } from '../../../i18n';
import { spacing } from '../../../theme';
import { RollingPass } from './RollingPass';
import { styles } from './styles';
import { useBrightScreen } from './useBrightScreen';

const WIDEST_BARCODE = 420;
const WIDEST_QR = 290;
const NARROWEST_QR = 190;
/** The header and the margins above the ticket and the pass. */
const FRAME_HEIGHT = 80;
/** A longer code in the largest type would wrap, and push the pass off a small screen. */
const LONGEST_LARGE_CODE = 13;

export function ShowInStoreScreen({
  route,
}: ScreenProps<'ShowInStore'>): ReactElement {
  const text = strings.offers;
  const { source, offer, usesLeft } = useOffer(route.params.id);
  const { profile } = useSession();
  const { width, height } = useWindowDimensions();
  const room = width - 2 * spacing.md;
  const { top, bottom } = useSafeAreaInsets();
  const [abovePass, setAbovePass] = useState(0);
  const heightLeft = height - top - bottom - FRAME_HEIGHT - abovePass;
  const qrRoom = Math.min(room, Math.max(NARROWEST_QR, heightLeft));
  useBrightScreen();
  // The shop may have recorded a use meanwhile.
  useEffect(() => refreshSoon, []);

  if (!offer || !profile)
    return <PlaceholderScreen source={source} empty={{ title: text.gone }} />;
  return (
    <Screen>
      {usesLeft === 0 && (
        <Notice tone="warning" title={text.usedUp} message={text.usedUpHint} />
      )}
      <View style={styles.ticket}>
        <View
          onLayout={({ nativeEvent }) =>
            setAbovePass(nativeEvent.layout.height)
          }
        >
          <View style={styles.member}>
            <Text variant="heading" centered style={styles.onDark}>
              {profile.full_name}
            </Text>
            <Text variant="title" centered style={styles.onDark}>
              {text.licenceLine(profile.licence_number ?? '')}
            </Text>
            {profile.membership_expires !== null && (
              <View style={styles.expiry}>
                <Badge
                  tone="success"
                  icon="check-decagram"
                  label={text.memberUntil(
                    formatDay(profile.membership_expires),
                  )}
                />
              </View>
            )}
          </View>
          <View style={styles.part}>
            <Text
              variant="strong"
              centered
              numberOfLines={2}
              style={styles.words}
            >
              {[offer.discount_text, offer.title].filter(Boolean).join(' · ')}
            </Text>
            <Text
              variant="caption"
              centered
              numberOfLines={1}
              style={styles.words}
            >
              {offer.sponsor_name}
            </Text>
            {offer.code !== null && (
              <>
                <Text
                  variant={
                    offer.code.length > LONGEST_LARGE_CODE
                      ? 'heading'
                      : 'display'
                  }
                  centered
                  selectable
                  maxFontSizeMultiplier={1.2}
                  style={[styles.words, styles.code]}
                >
                  {offer.code}
                </Text>
                <Barcode
                  text={offer.code}
                  label={text.barcodeOf(offer.code)}
                  maxWidth={Math.min(room, WIDEST_BARCODE)}
                />
              </>
            )}
          </View>
        </View>
        <View style={[styles.part, styles.stub]}>
          <RollingPass
            offerId={offer.id}
            maxWidth={Math.min(qrRoom, WIDEST_QR)}
          />
        </View>
      </View>
    </Screen>
  );
}
