import type { Decision, Insight } from '@chartwren/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/appText';
import { Info, Quote, TriangleAlert } from '../../components/icons';
import { Row } from '../../components/layout';
import { LinkButton } from '../../components/linkButton';
import { Panel } from '../../components/panel';
import { PushButton } from '../../components/pushButton';
import { Tag } from '../../components/tag';
import { SPACE } from '../../constants/tokens';
import { announce } from '../../utils/announce';
import { useEvidence } from '../visit/review/evidence';

const LOOKS = {
  caution: { icon: TriangleAlert, tone: 'warn' },
  info: { icon: Info, tone: 'info' },
} as const;

interface Props {
  insight: Insight;
  /** Absent once the visit is read-only. */
  onDecide?: (decision: Decision, onSaved: () => void) => void;
}

export function InsightCard({ insight, onDecide }: Props) {
  const { t } = useTranslation();
  const { show } = useEvidence();
  const { id, text, severity, state, evidence } = insight;
  const isOpen = state === 'open';
  const { icon, tone } = LOOKS[severity];
  const tag = t(`insights.severities.${severity}`);
  const named = (action: string) => ({
    text: action,
    label: t('insights.about', { action, text }),
  });
  const moveTo = (to: Insight['state']) => () =>
    onDecide?.({ type: 'insight', id, state: to }, () =>
      announce(t(`insights.states.${to}`)),
    );

  return (
    <Panel>
      <Row spread wrap>
        <Tag
          icon={icon}
          tone={isOpen ? tone : 'inkSoft'}
          text={isOpen ? tag : `${tag} · ${t(`insights.states.${state}`)}`}
        />
        {isOpen && evidence.length > 0 && (
          <LinkButton
            {...named(t('insights.sources'))}
            icon={Quote}
            onPress={() => show({ title: text, evidence })}
            style={styles.link}
          />
        )}
        {!isOpen && onDecide && (
          <LinkButton
            {...named(t('insights.reopen'))}
            onPress={moveTo('open')}
            style={styles.link}
          />
        )}
      </Row>
      <AppText tone={isOpen ? 'ink' : 'inkSoft'}>{text}</AppText>
      {isOpen && onDecide && (
        <Row wrap>
          <PushButton
            small
            fill
            kind="outline"
            {...named(t('insights.dismiss'))}
            onPress={moveTo('dismissed')}
          />
          <PushButton
            small
            fill
            kind="soft"
            {...named(t('insights.acknowledge'))}
            onPress={moveTo('acknowledged')}
          />
        </Row>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  link: { marginVertical: -SPACE.md },
});
