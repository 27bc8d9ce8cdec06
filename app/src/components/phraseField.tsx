import {
  findBlanks,
  TypedTriggers,
  undoInsertion,
  type Insertion,
} from '@chartwren/core';
import { Fragment, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, type TextInput } from 'react-native';
import { SPACE } from '../constants/tokens';
import { useTheme } from '../constants/useTheme';
import { usePhrases } from '../queries/phrases';
import { announce } from '../utils/announce';
import { AppText } from './appText';
import { Hint } from './hint';
import { TextCursorInput, Zap } from './icons';
import { Column, Row } from './layout';
import { LinkButton } from './linkButton';
import { TextField, type TextFieldProps } from './textField';

type Span = Pick<Insertion, 'start' | 'end'>;

interface Props extends TextFieldProps {
  value: string;
  onChangeText: (text: string) => void;
  /** The phrases that speech put into `value`. */
  spoken?: Insertion[];
}

/** A browser's text area takes one colour, so the tint is laid over it. */
function Tints({ text, spans }: { text: string; spans: Span[] }) {
  const { colours } = useTheme();
  return (
    <AppText aria-hidden variant="prose" tone="clear" style={styles.tints}>
      {spans.map(({ start, end }, index) => (
        <Fragment key={start}>
          {text.slice(spans[index - 1]?.end ?? 0, start)}
          <Text style={{ backgroundColor: colours.accent }}>
            {text.slice(start, end)}
          </Text>
        </Fragment>
      ))}
      {text.slice(spans.at(-1)?.end)}
    </AppText>
  );
}

/** A text area that inserts quick phrases, and steps through their blanks. */
export function PhraseField({
  value,
  onChangeText,
  spoken = [],
  ...field
}: Props) {
  const { t } = useTranslation();
  const phrases = usePhrases().data;
  const triggers = useMemo(() => new TypedTriggers(phrases ?? []), [phrases]);
  const input = useRef<TextInput>(null);

  const [selection, setSelection] = useState(() => {
    const { autoFocus, selection: given } = field;
    return autoFocus && given?.start === given?.end
      ? findBlanks(value)[0]
      : undefined;
  });
  const caret = useRef(selection?.end ?? 0);
  const [typed, setTyped] = useState<{
    insertion: Insertion;
    upToEnd: string;
  }>();

  // Undo stays on offer while the typing goes on after the phrase.
  const insertions =
    typed && value.startsWith(typed.upToEnd)
      ? [typed.insertion, ...spoken]
      : spoken;
  const last = insertions.at(-1);
  const blanks = findBlanks(value);
  const nextBlank = () => blanks.find(({ start }) => start >= caret.current);

  function select(span: Span | undefined): void {
    input.current?.focus();
    setSelection(span);
    if (span) caret.current = span.end;
  }

  function change(text: string): void {
    const expansion = triggers.expand(value, text);
    onChangeText(expansion?.text ?? text);
    if (!expansion) return setSelection(undefined);
    const { insertion } = expansion;
    const blank = findBlanks(expansion.text).find(
      ({ start }) => start >= insertion.start && start < insertion.end,
    );
    setTyped({ insertion, upToEnd: expansion.text.slice(0, insertion.end) });
    select(blank ?? { start: expansion.caret, end: expansion.caret });
    announce(t('phrases.inserted', { trigger: insertion.trigger }));
  }

  function undo(insertion: Insertion): void {
    const text = undoInsertion(value, insertion);
    const after = Math.max(caret.current, insertion.end + 1);
    const at = Math.min(text.length, after - value.length + text.length);
    setTyped(undefined);
    onChangeText(text);
    select({ start: at, end: at });
  }

  return (
    <Column>
      <TextField
        {...field}
        multiline
        ref={input}
        value={value}
        onChangeText={change}
        selection={selection ?? field.selection}
        onSelectionChange={(event) => {
          const { start, end } = event.nativeEvent.selection;
          caret.current = end;
          if (start === selection?.start) setSelection(undefined);
          field.onSelectionChange?.(event);
        }}
        onKeyPress={(event) => {
          const { key, shiftKey } = event.nativeEvent as KeyboardEvent;
          // Past the last blank, Tab leaves the field as it always does.
          if (key !== 'Tab' || shiftKey || !nextBlank()) return;
          event.preventDefault();
          select(nextBlank());
        }}
        style={[last && styles.underTints, field.style]}
        trailing={last && <Tints text={value} spans={insertions} />}
      />
      {last && (
        <Row spread wrap>
          <Hint
            icon={Zap}
            text={t('phrases.inserted', { trigger: last.trigger })}
          />
          <LinkButton
            text={t('common.undo')}
            label={t('phrases.undo', { trigger: last.trigger })}
            onPress={() => undo(last)}
          />
        </Row>
      )}
      {blanks.length > 0 && (
        <Row spread wrap>
          <Hint
            icon={TextCursorInput}
            text={t('phrases.blanks', { count: blanks.length })}
          />
          <LinkButton
            text={t('phrases.nextBlank')}
            onPress={() => select(nextBlank() ?? blanks[0])}
          />
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  underTints: { paddingRight: SPACE.md },
  tints: {
    position: 'absolute',
    inset: SPACE.md,
    overflow: 'hidden',
    opacity: 0.2,
    pointerEvents: 'none',
  },
});
