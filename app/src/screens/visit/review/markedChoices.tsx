import type { MarkedSentence } from '@chartwren/core';
import type { Ref } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';
import { Check, Pencil, Trash2 } from '../../../components/icons';
import { Row } from '../../../components/layout';
import { PushButton } from '../../../components/pushButton';
import { useTheme } from '../../../constants/useTheme';
import type { ReviewControls } from './useReview';

export interface MarkedProps {
  review: ReviewControls;
  marked: MarkedSentence;
}

/** Edit, Remove and Keep look alike, so that none is the easy way out. */
export function MarkedChoices({
  review,
  marked,
  firstRef,
}: MarkedProps & { firstRef?: Ref<View> }) {
  const { t } = useTranslation();
  const { twoPanes } = useTheme();
  const choice = (text: string) =>
    ({
      text,
      label: `${text}: ${marked.sentence.text}`,
      kind: 'outline',
      small: true,
      fill: !twoPanes,
      disabled: !review.editable,
    }) as const;

  return (
    <Row wrap>
      <PushButton
        {...choice(t('common.edit'))}
        ref={firstRef}
        icon={Pencil}
        onPress={() => review.edit(marked.sectionKey, marked.index)}
      />
      <PushButton
        {...choice(t('common.remove'))}
        icon={Trash2}
        onPress={() => review.settle(marked, 'removeSentence')}
      />
      <PushButton
        {...choice(t('review.marked.keep'))}
        icon={Check}
        onPress={() => review.settle(marked, 'keepSentence')}
      />
    </Row>
  );
}
