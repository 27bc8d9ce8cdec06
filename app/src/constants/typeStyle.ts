import type { TextStyle } from 'react-native';
import { TEXT_SCALE } from './textScale';
import { FONTS, TYPE, type TypeName, type Weight } from './tokens';

export function typeStyle(variant: TypeName, weight?: Weight): TextStyle {
  const type = TYPE[variant];
  const fontSize = type.size * TEXT_SCALE;
  return {
    fontFamily: FONTS[weight ?? type.weight],
    fontSize,
    lineHeight: type.line * TEXT_SCALE,
    letterSpacing: type.size >= TYPE.heading.size ? fontSize * -0.02 : 0,
  };
}
