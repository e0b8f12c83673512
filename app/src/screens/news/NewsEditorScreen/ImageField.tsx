import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { FieldFrame } from '../../../components/form';
import { IMAGE_SHAPE } from '../../../components/news/NewsCard';
import { ServerImage } from '../../../components/photos/ServerImage';
import { Button, Row, Stack } from '../../../components/ui';
import { pickPhotos } from '../../../helpers/photos/photoPicker';
import { strings } from '../../../i18n';

interface Props {
  storedPath: string | null;
  /** A picked image, null to remove the stored one, or undefined to keep it. */
  picked: string | null | undefined;
  onChange: (picked: string | null) => void;
}

export function ImageField({
  storedPath,
  picked,
  onChange,
}: Props): ReactElement {
  const { staff } = strings.news;
  const [error, setError] = useState<string>();
  const keptPath = picked === undefined ? storedPath : null;

  async function choose(): Promise<void> {
    const uris = await pickPhotos('library', 1);
    setError(uris === 'denied' ? staff.imageDenied : undefined);
    if (uris !== 'denied' && uris[0]) onChange(uris[0]);
  }

  return (
    <FieldFrame label={staff.image} error={error}>
      <Stack gap="sm">
        {picked ? (
          <Image
            source={{ uri: picked }}
            accessibilityLabel=""
            style={IMAGE_SHAPE}
          />
        ) : null}
        {keptPath !== null && (
          <ServerImage path={keptPath} style={IMAGE_SHAPE} />
        )}
        <Row wrap>
          <Button
            variant="secondary"
            icon="image-outline"
            label={staff.chooseImage}
            onPress={() =>
              void choose().catch(() => setError(staff.imageNotChosen))
            }
          />
          {Boolean(picked ?? keptPath) && (
            <Button
              variant="dangerText"
              label={staff.removeImage}
              onPress={() => onChange(null)}
            />
          )}
        </Row>
      </Stack>
    </FieldFrame>
  );
}
