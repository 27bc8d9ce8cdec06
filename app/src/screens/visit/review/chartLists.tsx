import { listNameSchema, type ListEdit, type ListName } from '@chartwren/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/appText';
import { Chip } from '../../../components/chip';
import { Plus } from '../../../components/icons';
import { Row } from '../../../components/layout';
import { LinkButton } from '../../../components/linkButton';
import { Panel } from '../../../components/panel';
import { SPACE } from '../../../constants/tokens';
import { useTheme } from '../../../constants/useTheme';
import { ListItemSheet } from './listItemSheet';
import type { Review } from './useReview';

interface ListProps {
  review: Review;
  list: ListName;
  /** Opens an item, or a new one. */
  onOpen: (item?: string) => void;
}

function ChartList({ review, list, onOpen }: ListProps) {
  const { t } = useTranslation();
  const { wide } = useTheme();
  const { note, editable } = review;
  const items = note[list];
  const stopped = list === 'medications' ? note.stoppedMedications : [];
  const remove = (item: string) => {
    const edit: ListEdit = { list, item, action: 'remove' };
    review.change({ type: 'editLists', edits: [edit] });
  };

  return (
    <View style={wide ? styles.half : styles.whole}>
      <Row spread style={styles.head}>
        <AppText variant="caption" weight={600} heading={3}>
          {t(`review.lists.${list}.title`)}
        </AppText>
        {editable && (
          <LinkButton
            icon={Plus}
            text={t('common.add')}
            label={t(`review.lists.${list}.add`)}
            onPress={() => onOpen()}
          />
        )}
      </Row>
      <Row wrap style={styles.chips}>
        {items.map((item) => (
          <Chip
            key={item}
            text={item}
            label={t('common.editNamed', { name: item })}
            onPress={editable ? () => onOpen(item) : undefined}
            onRemove={editable ? () => remove(item) : undefined}
          />
        ))}
        {items.length === 0 && (
          <AppText tone="inkSoft">{t('review.lists.none')}</AppText>
        )}
      </Row>
      {stopped.length > 0 && (
        <AppText variant="caption" tone="inkSoft">
          {t('review.lists.stopped', { drugs: stopped.join(', ') })}
        </AppText>
      )}
    </View>
  );
}

export function ChartLists({ review }: { review: Review }) {
  const { t } = useTranslation();
  const [open, setOpen] = useState<{ list: ListName; item?: string }>();
  return (
    <Panel title={t('review.lists.title')} style={styles.panel}>
      <View style={styles.lists}>
        {listNameSchema.options.map((list) => (
          <ChartList
            key={list}
            review={review}
            list={list}
            onOpen={(item) => setOpen({ list, item })}
          />
        ))}
      </View>
      {open && (
        <ListItemSheet
          {...open}
          visitId={review.visit.id}
          onClose={() => setOpen(undefined)}
        />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACE.xs },
  lists: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
  half: { width: '47%' },
  whole: { width: '100%' },
  head: { minHeight: 36 },
  chips: { rowGap: 0 },
});
