import {
  pendingVerificationSchema,
  type PendingVerification,
} from '@hunting/core/accounts';
import { formatInstant } from '@hunting/core/dates';
import type { ReactElement } from 'react';
import { VERIFICATIONS } from '../../../api/resources/accounts/staff';
import { LicenceInUseBadge } from '../../../components/accounts/LicenceInUse';
import {
  Badge,
  Card,
  List,
  MetaLine,
  Row,
  Sheet,
  useRecordSheet,
} from '../../../components/ui';
import { useFederation } from '../../../context';
import { usePagedList } from '../../../hooks/data/useLive';
import { strings } from '../../../i18n';
import { Review } from './Review';

const text = strings.accounts.staff;

export function VerificationsScreen(): ReactElement {
  const { timeZone } = useFederation();
  const requests = usePagedList({
    path: VERIFICATIONS,
    item: pendingVerificationSchema,
  });
  const sheet = useRecordSheet<PendingVerification>();
  return (
    <>
      <List
        source={requests}
        items={requests.items}
        empty={{
          illustration: 'done',
          title: text.noVerifications,
          message: text.noVerificationsMessage,
        }}
        renderItem={(request) => (
          <Card title={request.full_name} onPress={() => sheet.show(request)}>
            <MetaLine
              icon="card-account-details-outline"
              text={text.licence(request.licence_number)}
            />
            <MetaLine icon="email-outline" text={request.email} />
            <MetaLine
              icon="clock-outline"
              text={text.requested(
                formatInstant(timeZone, request.requested_at),
              )}
            />
            {(request.renewal || request.licence_in_use) && (
              <Row wrap>
                {request.renewal && (
                  <Badge tone="info" icon="autorenew" label={text.renewal} />
                )}
                {request.licence_in_use && <LicenceInUseBadge />}
              </Row>
            )}
          </Card>
        )}
      />
      <Sheet {...sheet.props} title={sheet.record?.full_name ?? ''}>
        {sheet.record && (
          <Review
            key={sheet.record.id}
            request={sheet.record}
            onDecided={sheet.close}
            onChanged={sheet.replace}
          />
        )}
      </Sheet>
    </>
  );
}
