import { sponsorCategories, sponsorInputSchema } from '@hunting/core/offers';
import type { ReactElement } from 'react';
import { sponsorList, staffSponsors } from '../../../api/resources/offers';
import { ShareCsvButton } from '../../../components/files/ShareCsvButton';
import { RecordEditor, withFile } from '../../../components/staffRecords';
import { Card, Text } from '../../../components/ui';
import { sponsorIcons } from '../../../constants/sponsorIcons';
import type { ScreenProps } from '../../../helpers/ui/navigation';
import { strings } from '../../../i18n';

const schema = sponsorInputSchema.extend(withFile);

export function SponsorEditorScreen({
  route,
}: ScreenProps<'SponsorEditor'>): ReactElement {
  const labels = strings.offers;
  const text = labels.staff;
  return (
    <RecordEditor
      kind={staffSponsors}
      id={route.params?.id}
      schema={schema}
      text={text.sponsorEditor}
      listScreen="StaffSponsors"
      initial={{ category: 'other' }}
      valuesOf={({ logo_path, phone_display }) => ({
        file: logo_path,
        phone: phone_display,
      })}
      fields={(sponsor) => [
        { name: 'name', label: text.name, autoCapitalize: 'words' },
        {
          name: 'category',
          label: text.category,
          type: 'select',
          options: sponsorCategories.map((value) => ({
            value,
            label: labels.categories[value],
            icon: sponsorIcons[value],
          })),
        },
        { name: 'file', label: text.logo, hint: text.logoHint, type: 'file' },
        { name: 'address', label: labels.address },
        { name: 'phone', label: labels.phone, inputMode: 'tel' },
        {
          name: 'website',
          label: labels.website,
          inputMode: 'url',
          autoCapitalize: 'none',
          autoCorrect: false,
        },
        sponsor && (
          <Card key="report" title={text.report}>
            <Text variant="caption">{text.usesCaveat}</Text>
            <ShareCsvButton
              path={`${sponsorList.path}/${sponsor.id}/uses.csv`}
              fileName={text.usesFile(sponsor.name)}
            />
          </Card>
        ),
      ]}
    />
  );
}
