import { StyleSheet } from 'react-native';

import { tones, type Tone } from '@/src/theme/colors';

import { ButtonBase, type LabelledButtonProps } from './button-base';

interface TextLinkProps extends LabelledButtonProps {
  tone?: Tone;
}

export function TextLink({ tone = 'brand', style, ...props }: TextLinkProps) {
  return (
    <ButtonBase
      {...props}
      contentColor={tones[tone].foreground}
      textVariant="link"
      iconSize={17}
      style={[styles.link, style]}
    />
  );
}

const styles = StyleSheet.create({
  link: { gap: 6 },
});
