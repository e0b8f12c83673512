import type { Sponsor } from '@hunting/core/offers';
import { useState, type ReactElement } from 'react';
import { FieldFrame } from '../../../components/form';
import { SponsorLogo } from '../../../components/offers/SponsorLogo';
import { Button, IconButton, Row } from '../../../components/ui';
import { pickPhotos } from '../../../helpers/photos/photoPicker';
import { strings } from '../../../i18n';

/** A picked picture, or null to remove the logo. */
export interface LogoChange {
  uri: string | null;
}

interface Props {
  sponsor: Pick<Sponsor, 'category' | 'logo_path'>;
  change: LogoChange | undefined;
  onChange: (change: LogoChange) => void;
}

export function LogoField({ sponsor, change, onChange }: Props): ReactElement {
  const text = strings.offers.staff;
  const [error, setError] = useState<string>();
  const hasLogo = (change ? change.uri : sponsor.logo_path) !== null;

  // Sent as picked: shrinking it to a JPEG here would turn a clear background black.
  async function choose(): Promise<void> {
    const picked = await pickPhotos('library', 1);
    setError(picked === 'denied' ? text.logoDenied : undefined);
    if (picked !== 'denied' && picked[0]) onChange({ uri: picked[0] });
  }

  return (
    <FieldFrame label={text.logo} hint={text.logoHint} error={error}>
      <Row wrap gap="md">
        <SponsorLogo
          size={72}
          sponsor={change ? { ...sponsor, logo_path: null } : sponsor}
          pickedUri={change?.uri ?? undefined}
        />
        <Button
          variant="secondary"
          icon="image-outline"
          label={text.chooseLogo}
          onPress={() =>
            void choose().catch(() => setError(text.logoNotChosen))
          }
        />
        {hasLogo && (
          <IconButton
            variant="danger"
            icon="trash-can-outline"
            label={text.removeLogo}
            onPress={() => onChange({ uri: null })}
          />
        )}
      </Row>
    </FieldFrame>
  );
}
