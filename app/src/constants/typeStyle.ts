import type { TextStyle } from 'react-native';
import { TEXT_SCALE } from './textScale';
import { FONTS, TYPE, type TypeName, type Weight } from './tokens';

export function typeStyle(
  variant: TypeName,
  weight?: Weight,
  maxScale?: number | null,
): TextStyle {
  const type = TYPE[variant];
  const scale = Math.min(TEXT_SCALE, maxScale ?? Infinity);
  const fontSize = type.size * scale;
  return {
    fontFamily: FONTS[weight ?? type.weight],
    fontSize,
    lineHeight: type.line * scale,
    letterSpacing: type.size >= TYPE.heading.size ? fontSize * -0.02 : 0,
  };
}
