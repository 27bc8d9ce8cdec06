import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/appText';
import { IconDisc, type LucideIcon } from '../../components/icon';
import { IconButton } from '../../components/iconButton';
import { ChevronLeft } from '../../components/icons';
import { Column, Content } from '../../components/layout';
import { Mark } from '../../components/mark';
import { Page } from '../../components/screen';
import { Scroller } from '../../components/scroller';
import { SPACE } from '../../constants/tokens';

interface Props {
  /** Left out, the mark is shown. */
  icon?: LucideIcon;
  title: string;
  message: string;
  onBack?: () => void;
  footer?: ReactNode;
  children: ReactNode;
}

/** The centred page that everything before the tabs shares. */
export function EntryFrame({
  icon,
  title,
  message,
  onBack,
  footer,
  children,
}: Props) {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  return (
    <Page>
      <Scroller
        contentContainerStyle={[styles.grow, { paddingBottom: bottom }]}>
        <Content style={styles.frame}>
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
          <Column gap={SPACE.lg} style={styles.middle}>
            <Column gap={SPACE.sm} center style={styles.head}>
              {icon ? <IconDisc of={icon} /> : <Mark size={84} />}
              <AppText
                variant="display"
                heading={1}
                center
                style={styles.title}>
                {title}
              </AppText>
              <AppText tone="inkSoft" center>
                {message}
              </AppText>
            </Column>
            {children}
          </Column>
          {footer}
        </Content>
      </Scroller>
    </Page>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  frame: {
    flexGrow: 1,
    maxWidth: 440,
    paddingHorizontal: SPACE.xl,
    paddingVertical: SPACE.lg,
  },
  back: { marginLeft: -SPACE.lg },
  middle: { flexGrow: 1, justifyContent: 'center', paddingBottom: SPACE.xxxl },
  head: { marginBottom: SPACE.lg },
  title: { marginTop: SPACE.sm },
});
