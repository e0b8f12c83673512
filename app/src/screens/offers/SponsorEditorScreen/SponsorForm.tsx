import {
  sponsorCategories,
  sponsorInputSchema,
  type Sponsor,
  type SponsorInput,
} from '@hunting/core/offers';
import { useState, type ReactElement } from 'react';
import {
  deleteSponsor,
  saveLogo,
  saveSponsor,
  sponsorList,
} from '../../../api/resources/offers';
import {
  Form,
  SelectField,
  TextField,
  useZodForm,
} from '../../../components/form';
import { ShareCsvButton } from '../../../components/files/ShareCsvButton';
import { Card, Text, toast } from '../../../components/ui';
import { sponsorIcons } from '../../../constants/sponsorIcons';
import { newId } from '../../../helpers/ids';
import { useAppNavigation } from '../../../helpers/ui/navigation';
import { strings } from '../../../i18n';
import { LogoField, type LogoChange } from './LogoField';

const categories = sponsorCategories.map((value) => ({
  value,
  label: strings.offers.categories[value],
  icon: sponsorIcons[value],
}));

export function SponsorForm({ saved }: { saved?: Sponsor }): ReactElement {
  const text = strings.offers.staff;
  const navigation = useAppNavigation();
  const form = useZodForm(sponsorInputSchema, {
    name: saved?.name ?? '',
    category: saved?.category ?? 'other',
    address: saved?.address ?? '',
    phone: saved?.phone_display ?? '',
    website: saved?.website ?? '',
  });
  const { control } = form;
  const [logo, setLogo] = useState<LogoChange>();
  const [writeKey] = useState(newId);

  async function save(input: SponsorInput): Promise<void> {
    const { id } = await saveSponsor(saved ?? { writeKey }, input);
    if (logo) await saveLogo(id, logo.uri);
    toast.success(strings.common.saved);
    navigation.goBack();
  }

  return (
    <Form
      form={form}
      onSubmit={save}
      unsaved={form.formState.isDirty || logo !== undefined}
      removal={
        saved && {
          title: text.deleteSponsor,
          message: text.deleteSponsorMessage,
          run: async () => {
            await deleteSponsor(saved.id);
            navigation.goBack();
          },
        }
      }
    >
      <TextField
        control={control}
        name="name"
        label={text.name}
        autoCapitalize="words"
      />
      <SelectField
        control={control}
        name="category"
        label={text.category}
        options={categories}
      />
      <LogoField
        sponsor={{
          category: form.watch('category') ?? 'other',
          logo_path: saved?.logo_path ?? null,
        }}
        change={logo}
        onChange={setLogo}
      />
      <TextField
        control={control}
        name="address"
        label={strings.offers.address}
      />
      <TextField
        control={control}
        name="phone"
        label={strings.offers.phone}
        inputMode="tel"
      />
      <TextField
        control={control}
        name="website"
        label={strings.offers.website}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
      {saved && (
        <Card title={text.report}>
          <Text variant="caption">{text.usesCaveat}</Text>
          <ShareCsvButton
            path={`${sponsorList.path}/${saved.id}/uses.csv`}
            fileName={text.usesFile(saved.name)}
          />
        </Card>
      )}
    </Form>
  );
}
