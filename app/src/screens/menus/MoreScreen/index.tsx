import { type ReactElement } from 'react';
import { AccountSummary } from '../../../components/accounts/AccountSummary';
import { Menu } from '../../../components/menus/Menu';
import {
  Button,
  Card,
  Icon,
  MenuRow,
  Row,
  Screen,
  Text,
} from '../../../components/ui';
import { useFederation, useSession } from '../../../context';
import type { ScreenProps } from '../../../helpers/ui/navigation';
import { strings } from '../../../i18n';
import { colors } from '../../../theme';
import { moreMenu } from './menu';

const { more, gate, staff } = strings.accounts;

export function MoreScreen({ navigation }: ScreenProps<'More'>): ReactElement {
  const { profile, expired, can } = useSession();
  const { name } = useFederation();
  return (
    <Screen>
      {profile ? (
        <Card
          accessibilityLabel={strings.accounts.profile.title}
          onPress={() => navigation.navigate('Profile')}
        >
          <Row>
            <AccountSummary profile={profile} />
            <Icon name="chevron-right" color={colors.muted} />
          </Row>
        </Card>
      ) : (
        <Card title={more.guestTitle}>
          <Text>{expired ? gate.signedOutMessage : more.guestMessage}</Text>
          <Button
            label={strings.accounts.signIn}
            icon="login"
            onPress={() => navigation.navigate('Welcome')}
          />
        </Card>
      )}
      {can('staff') && (
        <Card flush>
          <MenuRow
            icon="shield-account-outline"
            label={staff.console}
            description={more.staffDescription}
            onPress={() => navigation.navigate('StaffConsole')}
          />
        </Card>
      )}
      <Menu items={moreMenu} />
      <Text variant="caption" centered>
        {name}
      </Text>
    </Screen>
  );
}
