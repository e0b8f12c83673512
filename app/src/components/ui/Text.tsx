import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import { tones, typography, type TextVariant, type Tone } from '../../theme';

interface Props extends TextProps {
  variant?: TextVariant;
  tone?: Tone;
  centered?: boolean;
}

export function Text({
  variant = 'body',
  tone,
  centered,
  style,
  ...rest
}: Props): ReactElement {
  return (
    <NativeText
      {...rest}
      style={[
        typography[variant],
        tone && { color: tones[tone].text },
        centered && { textAlign: 'center' },
        style,
      ]}
    />
  );
}
