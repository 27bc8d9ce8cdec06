import type { Note } from '@chartwren/core';
import { Fragment, memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/appText';
import { IconButton } from '../../../components/iconButton';
import { Plus, X } from '../../../components/icons';
import { Divider, Row } from '../../../components/layout';
import { Panel } from '../../../components/panel';
import { PushButton } from '../../../components/pushButton';
import { Touch } from '../../../components/touch';
import { SIZE, SPACE } from '../../../constants/tokens';
import { useTheme } from '../../../constants/useTheme';
import { sectionOf, type Review, type ReviewControls } from './useReview';

interface RowProps {
  review: ReviewControls;
  omission: Note['omissions'][number];
  /** The title of the section that it would join. */
  section: string;
}

const OmissionRow = memo(function OmissionRow({
  review,
  omission,
  section,
}: RowProps) {
  const { t } = useTranslation();
  const { largeText } = useTheme();
  const {
    id,
    fact: { text, evidence },
  } = omission;
  return (
    <Row wrap={largeText}>
      <Touch
        label={t('review.omissions.source', { text })}
        onPress={() => review.select({ title: text, evidence })}
        style={[styles.words, largeText && styles.whole]}>
        <AppText>{text}</AppText>
        <AppText variant="caption" tone="inkSoft">
          {t('review.omissions.goesIn', { section })}
        </AppText>
      </Touch>
      <PushButton
        small
        kind="soft"
        icon={Plus}
        text={t('common.add')}
        label={t('review.omissions.add', { text })}
        onPress={() => review.change({ type: 'addOmission', id })}
      />
      <IconButton
        icon={X}
        label={t('review.omissions.dismiss', { text })}
        onPress={() => review.change({ type: 'dismissOmission', id })}
        style={styles.dismiss}
      />
    </Row>
  );
});

/** Facts that were heard but that no sentence covers. One tap adds each. */
export function Omissions({ review }: { review: Review }) {
  const { t } = useTranslation();
  const { note } = review;
  if (!review.editable || note.omissions.length === 0) return null;

  return (
    <Panel title={t('review.omissions.title')}>
      {note.omissions.map((omission, at) => (
        <Fragment key={omission.id}>
          {at > 0 && <Divider />}
          <OmissionRow
            review={review.controls}
            omission={omission}
            section={sectionOf(note, omission.sectionKey)?.title ?? ''}
          />
        </Fragment>
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  words: { flex: 1, minHeight: SIZE.target, justifyContent: 'center' },
  whole: { minWidth: '100%' },
  dismiss: { marginLeft: -SPACE.sm, marginRight: -SPACE.md },
});
