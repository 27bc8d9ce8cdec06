import type { SyncItem } from '@chartwren/core';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/appText';
import { Check, CircleAlert, Plus } from '../../../components/icons';
import { Column, Divider, Row } from '../../../components/layout';
import { Tag } from '../../../components/tag';
import { SPACE } from '../../../constants/tokens';
import { useTheme } from '../../../constants/useTheme';
import { joinCaption } from '../../../utils/format';

const LOOKS = {
  new: { tone: 'good', icon: Plus },
  sent: { tone: 'good', icon: Check },
  inChart: { tone: 'inkSoft' },
  rejected: { tone: 'bad', icon: CircleAlert },
  skipped: { tone: 'warn' },
} as const;

interface Props {
  items: SyncItem[];
  /** What to show under an item's text. */
  under: (item: SyncItem) => ReactNode;
}

export function SyncItemList({ items, under }: Props) {
  const { t } = useTranslation();
  const { largeText } = useTheme();
  return (
    <Column>
      {items.map((item, index) => {
        const { key, kind, text, code, state } = item;
        const system = kind === 'diagnosis' ? 'ICD-10-CM' : 'RxNorm';
        const tag = (
          <Tag {...LOOKS[state]} text={t(`emr.sync.state.${state}`)} />
        );
        return (
          <Fragment key={key}>
            {index > 0 && <Divider />}
            <Row gap={SPACE.md} style={styles.row}>
              <Column fill style={styles.words}>
                <AppText variant="caption" tone="inkSoft">
                  {joinCaption(
                    t(`emr.sync.kind.${kind}`),
                    code && `${system} ${code}`,
                  )}
                </AppText>
                <AppText
                  numberOfLines={kind === 'assessmentPlan' ? 2 : undefined}>
                  {kind === 'note'
                    ? t('emr.sync.wholeNote', { template: text })
                    : text.replace(/\s*\n[\s•]*/g, ' · ')}
                </AppText>
                {largeText && tag}
                {under(item)}
              </Column>
              {!largeText && tag}
            </Row>
          </Fragment>
        );
      })}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACE.sm },
  words: { alignItems: 'flex-start' },
});
