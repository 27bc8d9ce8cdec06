import type { CodeSuggestion, Decision } from '@chartwren/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/appText';
import { Chip } from '../../components/chip';
import { Icon } from '../../components/icon';
import { Check, TriangleAlert } from '../../components/icons';
import { Column, Row } from '../../components/layout';
import { Touch } from '../../components/touch';
import { SIZE, SPACE } from '../../constants/tokens';
import { useTheme } from '../../constants/useTheme';
import { useEvidence } from '../visit/review/evidence';
import { DecisionToggle } from './decisionToggle';

interface Props {
  suggestion: CodeSuggestion;
  /** Absent once the note can no longer be changed. */
  onDecide?: (decision: Decision) => void;
}

export function CodeRow({ suggestion, onDecide }: Props) {
  const { t } = useTranslation();
  const { largeText } = useTheme();
  const { show } = useEvidence();
  const { id, code, label, state, evidence } = suggestion;
  const wordsStyle = [styles.words, largeText && styles.whole];
  const toggle = (to: 'accepted' | 'rejected', name: string) => (
    <DecisionToggle
      state={to}
      label={name}
      selected={state === to}
      onPress={() =>
        onDecide?.({ type: 'code', id, state: state === to ? 'suggested' : to })
      }
    />
  );

  return (
    <Column gap={SPACE.xs}>
      <Row wrap={largeText}>
        {evidence.length > 0 ? (
          <Touch
            label={t('codes.sources', {
              code,
              label,
              state: t(`codes.states.${state}`),
            })}
            onPress={() => show({ title: `${code} ${label}`, evidence })}
            style={wordsStyle}>
            <Words suggestion={suggestion} />
          </Touch>
        ) : (
          <Column style={wordsStyle}>
            <Words suggestion={suggestion} />
          </Column>
        )}
        {onDecide && toggle('rejected', t('codes.reject', { code }))}
        {onDecide && toggle('accepted', t('codes.accept', { code }))}
      </Row>
      {state !== 'rejected' && (
        <Remarks suggestion={suggestion} onDecide={onDecide} />
      )}
    </Column>
  );
}

function Words({ suggestion: { code, system, label, state, origin } }: Props) {
  const { t } = useTranslation();
  const isRejected = state === 'rejected';
  const look =
    isRejected && ({ tone: 'inkSoft', style: styles.struck } as const);
  const isAdded = origin === 'added' && !isRejected;
  return (
    <>
      <Row wrap>
        <AppText weight={600} {...look}>
          {code}
        </AppText>
        <AppText variant="caption" tone="inkSoft">
          {system}
        </AppText>
        {state !== 'suggested' && (
          <AppText
            variant="caption"
            weight={600}
            tone={isRejected ? 'inkSoft' : 'good'}>
            {t(isAdded ? 'codes.added' : `codes.states.${state}`)}
          </AppText>
        )}
      </Row>
      <AppText {...look}>{label}</AppText>
    </>
  );
}

function holds(text: string, part: string): boolean {
  return text.toLowerCase().includes(part.toLowerCase());
}

function Remarks({ suggestion, onDecide }: Props) {
  const { t } = useTranslation();
  const { id, label, basis, question, warning, conflict, origin } = suggestion;
  const addsToLabel = !!basis && !holds(label, basis) && !holds(basis, label);
  const problem = conflict ?? warning;
  return (
    <>
      {addsToLabel && (
        <AppText variant="caption" tone="inkSoft">
          {basis}
        </AppText>
      )}
      {!!problem && (
        <Row>
          <Icon of={TriangleAlert} size={16} tone="warn" />
          <AppText variant="caption" tone="warn">
            {problem}
          </AppText>
        </Row>
      )}
      {question && onDecide && (
        <Row wrap gap={SPACE.xs}>
          <AppText variant="caption" weight={600}>
            {question.text}
          </AppText>
          <Row wrap gap={SPACE.xs}>
            {question.choices.map(({ answer, code }) => {
              const isChosen = origin === 'chosen' && code === suggestion.code;
              return (
                <Chip
                  key={code}
                  text={answer}
                  label={t('codes.answer', {
                    question: question.text,
                    answer,
                    code,
                  })}
                  icon={isChosen ? Check : undefined}
                  selected={isChosen}
                  onPress={() => onDecide({ type: 'answer', id, code })}
                />
              );
            })}
          </Row>
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  words: { flex: 1, minHeight: SIZE.target, justifyContent: 'center' },
  whole: { minWidth: '100%' },
  struck: { textDecorationLine: 'line-through' },
});
