import type { NoteSection } from '@chartwren/core';
import { useTranslation } from 'react-i18next';
import { Hint } from '../../../components/hint';
import { RefreshCw } from '../../../components/icons';
import { Row } from '../../../components/layout';
import { PushButton } from '../../../components/pushButton';
import { Well } from '../../../components/well';
import { SectionProse } from './sectionProse';
import type { ReviewControls } from './useReview';

const CHOICES = ['dropOffered', 'takeOffered'] as const;

interface Props {
  review: ReviewControls;
  section: NoteSection;
}

/** What Regenerate wrote for a section that the clinician had edited. */
export function OfferedText({ review, section }: Props) {
  const { t } = useTranslation();
  const { offered, title, key: sectionKey, revision: baseRevision } = section;
  if (!offered) return null;
  return (
    <Well>
      <Hint icon={RefreshCw} text={t('review.offered.title')} />
      <SectionProse section={offered} />
      <Row wrap>
        {CHOICES.map((type) => (
          <PushButton
            key={type}
            fill
            small
            kind="outline"
            text={t(`review.offered.${type}`)}
            label={`${t(`review.offered.${type}`)}: ${title}`}
            onPress={() => review.change({ type, sectionKey, baseRevision })}
          />
        ))}
      </Row>
    </Well>
  );
}
