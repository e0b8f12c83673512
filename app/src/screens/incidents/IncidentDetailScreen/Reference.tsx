import type { ReactElement } from 'react';
import { IconButton, Row, Stack, Text, toast } from '../../../components/ui';
import { copyText } from '../../../helpers/ui/clipboard';
import { strings } from '../../../i18n';
import { styles } from './styles';

const { detail } = strings.incidents;

export function Reference({ reference }: { reference: string }): ReactElement {
  if (reference === '')
    return <Text variant="caption">{detail.referenceAwaited}</Text>;

  async function copy(): Promise<void> {
    if (await copyText(reference)) toast.success(detail.copied);
  }

  return (
    <Row style={styles.reference}>
      <Stack grow gap="xs">
        <Text variant="label">{detail.reference}</Text>
        <Text variant="heading" selectable style={styles.digits}>
          {reference}
        </Text>
        <Text variant="caption">{detail.referenceHint}</Text>
      </Stack>
      <IconButton
        icon="content-copy"
        label={detail.copyReference}
        onPress={() => void copy()}
      />
    </Row>
  );
}
