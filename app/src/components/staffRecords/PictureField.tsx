import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { isPicked, type RecordFile } from '../../api/resources/staffRecords';
import { pickPhotos } from '../../helpers/photos/photoPicker';
import { useAction } from '../../hooks/data/useAction';
import { strings } from '../../i18n';
import { colors, spacing } from '../../theme';
import { FieldFrame, type FieldProps } from '../form';
import { ServerImage } from '../photos/ServerImage';
import { Button, Row } from '../ui';

const PREVIEW = {
  width: 240,
  height: 135,
  marginBottom: spacing.xs,
  backgroundColor: colors.surface,
};

export function PictureField<Input extends FieldValues, Output>({
  control,
  name,
  ...frame
}: FieldProps<Input, Output>): ReactElement {
  const text = strings.staffRecords.picture;
  const { field, fieldState } = useController({ control, name });
  const file: RecordFile = field.value;
  const choose = useAction(text.notChosen, async () => {
    const uris = await pickPhotos('library', 1);
    if (uris === 'denied') throw new Error(text.denied);
    // The server decides what kind of picture it is.
    const type = 'application/octet-stream';
    if (uris[0]) field.onChange({ uri: uris[0], name: 'picture', type });
  });
  return (
    <FieldFrame {...frame} error={fieldState.error?.message}>
      {isPicked(file) && (
        <Image
          source={{ uri: file.uri }}
          accessibilityLabel=""
          contentFit="contain"
          style={PREVIEW}
        />
      )}
      {typeof file === 'string' && (
        <ServerImage path={file} keep={false} fit="contain" style={PREVIEW} />
      )}
      <Row wrap>
        <Button
          variant="secondary"
          icon="image-outline"
          label={text.choose}
          onPress={choose.run}
        />
        {file !== null && (
          <Button
            variant="dangerText"
            label={text.remove}
            onPress={() => field.onChange(null)}
          />
        )}
      </Row>
    </FieldFrame>
  );
}
