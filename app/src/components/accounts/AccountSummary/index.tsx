import type { Profile } from '@hunting/core/accounts';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSession } from '../../../context';
import { strings } from '../../../i18n';
import { colors } from '../../../theme';
import { MembershipBadge } from '../MembershipBadge';
import { Badge, Icon, Row, Stack, Text } from '../../ui';
import { styles } from './styles';

function initialsOf(name: string): string {
  return name
    .split(/\s+/, 2)
    .map(([first]) => first)
    .join('')
    .toUpperCase();
}

/** Who is signed in, and where they stand. */
export function AccountSummary({
  profile,
}: {
  profile: Profile;
}): ReactElement {
  const { membership } = useSession();
  const { full_name, email, role } = profile;
  return (
    <Row gap="md" grow>
      <View aria-hidden style={styles.avatar}>
        {full_name ? (
          <Text
            variant="heading"
            allowFontScaling={false}
            style={styles.initials}
          >
            {initialsOf(full_name)}
          </Text>
        ) : (
          <Icon name="account" size={32} color={colors.onDark} />
        )}
      </View>
      <Stack grow gap="xs">
        <Text variant="title">{full_name ?? email}</Text>
        {full_name !== null && <Text variant="caption">{email}</Text>}
        <Row wrap gap="xs">
          {(role !== 'staff' || membership !== 'none') && (
            <MembershipBadge status={membership} />
          )}
          {role === 'staff' && (
            <Badge
              tone="brand"
              icon="shield-account-outline"
              label={strings.accounts.profile.staff}
            />
          )}
        </Row>
      </Stack>
    </Row>
  );
}
