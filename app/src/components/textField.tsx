import { useId, useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { RADIUS, SIZE, SPACE } from '../constants/tokens';
import { typeStyle } from '../constants/typeStyle';
import { useTheme } from '../constants/useTheme';
import { noteActivity } from '../store/lockStore';
import { AppText } from './appText';
import { Icon, type LucideIcon } from './icon';
import { CircleAlert } from './icons';
import { Column, Row } from './layout';
import { useLiveRegion } from './useLiveRegion';

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** Keeps the label for screen readers, where a heading already shows it. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
  icon?: LucideIcon;
  /** A button at the end of the field. */
  trailing?: ReactNode;
  small?: boolean;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hideLabel,
  hint,
  error,
  icon,
  trailing,
  small,
  style,
  ...input
}: TextFieldProps) {
  const { colours, dark } = useTheme();
  const [focused, setFocused] = useState(false);
  const noteId = useId();
  useLiveRegion(error);

  const calmBorder = focused ? colours.action : colours.edge;
  const borderColor = error ? colours.bad : calmBorder;
  const { lineHeight, ...oneLine } = typeStyle('prose');

  return (
    <Column gap={SPACE.sm}>
      {!hideLabel && (
        <AppText variant="caption" weight={600} aria-hidden>
          {label}
        </AppText>
      )}
      <Row
        style={[
          styles.box,
          small && styles.small,
          !trailing && styles.padded,
          { backgroundColor: colours.card, borderColor },
          (focused || !!error) && { boxShadow: `0 0 0 1px ${borderColor}` },
        ]}>
        {icon && <Icon of={icon} tone="inkSoft" />}
        <TextInput
          // Browsers keep what they may complete, and may send what they
          // spell-check to their maker.
          autoComplete="off"
          spellCheck={false}
          {...input}
          aria-label={label}
          aria-invalid={!!error}
          aria-describedby={error || hint ? noteId : undefined}
          accessibilityHint={error ?? hint}
          keyboardAppearance={dark ? 'dark' : 'light'}
          placeholderTextColor={colours.inkSoft}
          onChangeText={(text) => {
            noteActivity();
            input.onChangeText?.(text);
          }}
          onFocus={(event) => {
            setFocused(true);
            input.onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            input.onBlur?.(event);
          }}
          style={[
            styles.input,
            oneLine,
            { color: colours.ink },
            input.multiline && [styles.multiline, { lineHeight }],
            style,
          ]}
        />
        {trailing}
      </Row>
      {error ? (
        <Row id={noteId} role="alert" gap={SPACE.xs}>
          <Icon of={CircleAlert} size={16} tone="bad" />
          <AppText variant="caption" tone="bad">
            {error}
          </AppText>
        </Row>
      ) : (
        !!hint && (
          <AppText id={noteId} variant="caption" tone="inkSoft">
            {hint}
          </AppText>
        )
      )}
    </Column>
  );
}

// A phone's text area grows with its text; a browser's has to be told to.
const GROWS_IN_BROWSER = { fieldSizing: 'content' };

const styles = StyleSheet.create({
  box: {
    minHeight: SIZE.control,
    paddingLeft: SPACE.md,
    borderWidth: 1,
    borderRadius: RADIUS.field,
  },
  small: { minHeight: SIZE.target + 2 },
  padded: { paddingRight: SPACE.md },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingVertical: SPACE.sm,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: {
    ...GROWS_IN_BROWSER,
    minHeight: 100,
    paddingVertical: SPACE.md,
    textAlignVertical: 'top',
  },
});
