import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type View } from 'react-native';
import { AppText } from '../../../components/appText';
import { Icon } from '../../../components/icon';
import { TriangleAlert } from '../../../components/icons';
import { Column, Divider, Row } from '../../../components/layout';
import { SPACE } from '../../../constants/tokens';
import { MarkedChoices, type MarkedProps } from './markedChoices';

interface Props extends MarkedProps {
  selected: boolean;
  onReveal: (pageY: number) => void;
}

/** A marked sentence's choices under its section, where the window is wide. */
export function MarkedInline({ selected, onReveal, ...props }: Props) {
  const { t } = useTranslation();
  const { text, doubt } = props.marked.sentence;
  const firstChoice = useRef<View>(null);

  const reveal = useEffectEvent(() => {
    firstChoice.current?.measureInWindow((_x, y) => {
      onReveal(y);
      firstChoice.current?.focus();
    });
  });
  useEffect(() => {
    if (selected) reveal();
  }, [selected]);

  return (
    <>
      <Divider />
      <Row gap={SPACE.md} wrap>
        <Icon of={TriangleAlert} tone="warn" />
        <Column fill style={styles.words}>
          <AppText weight={600} tone="warn">
            {t('review.marked.title')}
          </AppText>
          <AppText variant="caption">“{text}”</AppText>
          <AppText variant="caption" tone="inkSoft">
            {doubt ?? t('review.marked.advice')}
          </AppText>
        </Column>
        <MarkedChoices {...props} firstRef={firstChoice} />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  words: { minWidth: 200 },
});
