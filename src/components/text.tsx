import { Children, isValidElement, type PropsWithChildren, type ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, type TextStyle } from 'react-native';

import { useServices } from '@/src/services/services-context';
import { getFontStyle, MAX_FONT_SCALE, type TextVariant } from '@/src/theme/typography';

import { detectScript, getBaseDirection, getDirectionMark } from './text-direction';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: string;
  align?: 'start' | 'center' | 'end';
  /** For codes, phone numbers, e-mail addresses and prices. Does not affect `align`. */
  isLtr?: boolean;
}

function extractText(node: ReactNode): string {
  return Children.toArray(node)
    .map((child) => (isValidElement<PropsWithChildren>(child) ? extractText(child.props.children) : String(child)))
    .join('');
}

export function Text({ variant = 'body', color, align = 'start', isLtr, style, children, ...props }: TextProps) {
  const { isRtl, textAlign } = useServices().layoutDirection;
  const text = extractText(children);
  const direction = isLtr ? 'ltr' : getBaseDirection(text, isRtl ? 'rtl' : 'ltr');
  const directionMark = getDirectionMark(text, direction);
  const fontStyle = getFontStyle(variant, detectScript(text));
  const textStyle: TextStyle = {
    ...fontStyle,
    color: color ?? fontStyle.color,
    textAlign: align === 'center' ? 'center' : textAlign[align],
    writingDirection: direction,
  };

  return (
    <NativeText maxFontSizeMultiplier={MAX_FONT_SCALE} style={[textStyle, style]} {...props}>
      {directionMark ? [directionMark, ...Children.toArray(children)] : children}
    </NativeText>
  );
}
