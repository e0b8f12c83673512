import {
  memberSummarySchema,
  membershipOn,
  type MemberSummary,
} from '@hunting/core/accounts';
import { formatDay } from '@hunting/core/dates';
import type { ReactElement } from 'react';
import { MEMBERS } from '../../../api/resources/accounts/staff';
import { LicenceInUseBadge } from '../../../components/accounts/LicenceInUse';
import { MembershipBadge } from '../../../components/accounts/MembershipBadge';
import {
  Card,
  List,
  MetaLine,
  Row,
  SearchBar,
  Sheet,
  useRecordSheet,
  useSearch,
} from '../../../components/ui';
import { useFederation } from '../../../context';
import { usePagedList } from '../../../hooks/data/useLive';
import { strings } from '../../../i18n';
import { MemberForm } from './MemberForm';

const text = strings.accounts.staff;

export function MembersScreen(): ReactElement {
  const { today } = useFederation();
  const { query, bar } = useSearch();
  const members = usePagedList({
    path: MEMBERS,
    query: { q: query },
    item: memberSummarySchema,
  });
  const sheet = useRecordSheet<MemberSummary>();
  return (
    <>
      <List
        source={members}
        toolbar={<SearchBar label={text.searchMembers} {...bar} />}
        items={members.items}
        empty={{
          illustration: 'search',
          title: text.noMembers,
          message: text.noMembersMessage,
        }}
        renderItem={(member) => (
          <Card
            title={member.full_name ?? member.email}
            onPress={() => sheet.show(member)}
          >
            <Row wrap>
              <MembershipBadge status={membershipOn(member, today)} />
              {member.licence_in_use && <LicenceInUseBadge />}
            </Row>
            {member.licence_number !== null && (
              <MetaLine
                icon="card-account-details-outline"
                text={text.licence(member.licence_number)}
              />
            )}
            <MetaLine icon="email-outline" text={member.email} />
            {member.membership_expires !== null && (
              <MetaLine
                icon="calendar-check-outline"
                text={text.until(formatDay(member.membership_expires))}
              />
            )}
          </Card>
        )}
      />
      <Sheet {...sheet.props} title={text.member}>
        {sheet.record && (
          <MemberForm
            key={sheet.record.id}
            id={sheet.record.id}
            onDone={sheet.close}
          />
        )}
      </Sheet>
    </>
  );
}
