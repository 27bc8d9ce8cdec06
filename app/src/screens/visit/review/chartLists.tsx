import { listNameSchema, type ListEdit, type ListName } from '@chartwren/core';
import { memo, useState } from 'react';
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
import type { Review, ReviewControls } from './useReview';

/** An item of a list, or a new one. */
interface Entry {
  list: ListName;
  item?: string;
}

interface ListProps {
  review: ReviewControls;
  list: ListName;
  items: string[];
  stopped?: string[];
  onOpen: (entry: Entry) => void;
}

const ChartList = memo(function ChartList({
  review,
  list,
  items,
  stopped = [],
  onOpen,
}: ListProps) {
  const { t } = useTranslation();
  const { wide } = useTheme();
  const { editable } = review;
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
            onPress={() => onOpen({ list })}
          />
        )}
      </Row>
      <Row wrap style={styles.chips}>
        {items.map((item) => (
          <Chip
            key={item}
            text={item}
            label={t('common.editNamed', { name: item })}
            onPress={editable ? () => onOpen({ list, item }) : undefined}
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
});

export function ChartLists({ review }: { review: Review }) {
  const { t } = useTranslation();
  const [open, setOpen] = useState<Entry>();
  const { note } = review;
  return (
    <Panel title={t('review.lists.title')} style={styles.panel}>
      <View style={styles.lists}>
        {listNameSchema.options.map((list) => (
          <ChartList
            key={list}
            review={review.controls}
            list={list}
            items={note[list]}
            stopped={
              list === 'medications' ? note.stoppedMedications : undefined
            }
            onOpen={setOpen}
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
