import { Children, isValidElement, type PropsWithChildren, type ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, type TextStyle } from 'react-native';

import { useServices } from '@/src/services/services-context';
import { getFontStyle, getUnclippedLineHeight, MAX_FONT_SCALE, type TextVariant } from '@/src/theme/typography';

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

/** Truncated text is clipped to its box. This extends the box under Arabic descenders without moving the layout. */
function getDescenderStyle({ fontSize, lineHeight }: { fontSize: number; lineHeight: number }): TextStyle {
  const overflow = Math.ceil((getUnclippedLineHeight(fontSize) - lineHeight) / 2);
  return { paddingBottom: overflow, marginBottom: -overflow };
}

export function Text({ variant = 'body', color, align = 'start', isLtr, style, children, ...props }: TextProps) {
  const { isRtl, textAlign } = useServices().layoutDirection;
  const text = extractText(children);
  const direction = isLtr ? 'ltr' : getBaseDirection(text, isRtl ? 'rtl' : 'ltr');
  const directionMark = getDirectionMark(text, direction);
  const script = detectScript(text);
  const fontStyle = getFontStyle(variant, script);
  const textStyle: TextStyle = {
    ...fontStyle,
    ...(script === 'arabic' && !!props.numberOfLines && getDescenderStyle(fontStyle)),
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
