import { makePass, PASS_STEP_MS, passPageAddress } from '@hunting/core/offers';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { passKeyRecord } from '../../../api/resources/offers';
import { QrCode } from '../../../components/offers/ScanCodes';
import { Notice, ProgressBar, Text } from '../../../components/ui';
import { useFederation } from '../../../context';
import { useSetting } from '../../../hooks/data/useFetched';
import { useServerTime } from '../../../hooks/data/useServerTime';
import { strings } from '../../../i18n';
import { styles } from './styles';

interface Props {
  offerId: string;
  maxWidth: number;
}

export function RollingPass({ offerId, maxWidth }: Props): ReactElement {
  const text = strings.offers;
  const { record: key, loading, refresh } = useSetting(passKeyRecord);
  const { federation } = useFederation();
  const now = useServerTime(1000);

  if (!key || !federation) {
    return (
      <View style={styles.words}>
        {loading ? (
          <ProgressBar label={strings.common.loading} />
        ) : (
          <Notice
            message={text.passMissing}
            action={{
              label: strings.common.retry,
              onPress: () => void refresh(),
            }}
          />
        )}
      </View>
    );
  }
  const msLeft = PASS_STEP_MS - (now % PASS_STEP_MS);
  const countdown = text.passChanges(Math.ceil(msLeft / 1000));
  return (
    <>
      <QrCode
        address={passPageAddress(federation.public_url)}
        token={makePass(key, offerId, now)}
        label={text.pass}
        maxWidth={maxWidth}
      />
      <View style={styles.countdown}>
        <ProgressBar label={countdown} progress={msLeft / PASS_STEP_MS} />
      </View>
      <Text variant="label" centered>
        {countdown}
      </Text>
      <Text variant="caption" centered style={styles.words}>
        {text.passHint}
      </Text>
    </>
  );
}
