import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACE } from '../constants/tokens';
import { useTheme } from '../constants/useTheme';
import { AppText } from './appText';
import { IconButton } from './iconButton';
import { ChevronLeft } from './icons';
import { Column, Row } from './layout';

interface Props {
  title: string;
  caption?: string;
  /** Left out on a tab, whose title is then set large. */
  onBack?: () => void;
  actions?: ReactNode;
}

export function TopBar({ title, caption, onBack, actions }: Props) {
  const { t } = useTranslation();
  const { largeText } = useTheme();
  return (
    <Row
      gap={SPACE.xs}
      wrap={largeText}
      style={onBack ? styles.bar : styles.tab}>
      {onBack && (
        <IconButton
          icon={ChevronLeft}
          size={24}
          tone="ink"
          label={t('common.back')}
          onPress={onBack}
          style={styles.back}
        />
      )}
      <Column fill style={largeText && styles.roomy}>
        <AppText variant={onBack ? 'heading' : 'display'} heading={1}>
          {title}
        </AppText>
        {!!caption && (
          <AppText variant="caption" tone="inkSoft">
            {caption}
          </AppText>
        )}
      </Column>
      {actions}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: 60, paddingVertical: SPACE.sm },
  tab: { paddingTop: SPACE.lg, paddingBottom: SPACE.sm },
  back: { marginLeft: -SPACE.md },
  roomy: { minWidth: '70%' },
});
