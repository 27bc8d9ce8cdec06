import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACE } from '../constants/tokens';
import { useTheme } from '../constants/useTheme';
import { ActionDock } from './actionDock';
import { Column, Content } from './layout';
import { OfflineNotice } from './offlineNotice';
import { Scroller } from './scroller';
import { TopBar } from './topBar';

/** The page itself: clear of the notch, and shortened by the keyboard. */
export function Page({ children }: { children: ReactNode }) {
  const { colours } = useTheme();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.page, { backgroundColor: colours.page }]}>
      <Column
        role="main"
        fill
        style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}>
        {children}
      </Column>
    </KeyboardAvoidingView>
  );
}

interface Props {
  title: string;
  caption?: string;
  /** A tab has a large title and no way back. */
  tab?: boolean;
  onBack?: () => void;
  actions?: ReactNode;
  /** Buttons for the foot, in a column. Put a Row in it for several. */
  dock?: ReactNode;
  /** False where the content is a list that scrolls itself. */
  scroll?: boolean;
  /** False where the screen says in its own words that it is offline. */
  offlineNotice?: boolean;
  children?: ReactNode;
}

export function Screen({
  tab,
  onBack,
  dock,
  scroll = true,
  offlineNotice = true,
  children,
  ...bar
}: Props) {
  const navigation = useNavigation();
  const back = onBack ?? (() => navigation.goBack());
  const content = (
    <Content fill={!scroll} style={scroll ? styles.scrolled : styles.fixed}>
      {offlineNotice && <OfflineNotice />}
      {children}
    </Content>
  );
  return (
    <Page>
      <Content>
        <TopBar {...bar} onBack={tab ? undefined : back} />
      </Content>
      {scroll ? (
        <Scroller contentContainerStyle={styles.grow}>{content}</Scroller>
      ) : (
        content
      )}
      {!!dock && <ActionDock>{dock}</ActionDock>}
    </Page>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  grow: { flexGrow: 1 },
  fixed: { paddingTop: SPACE.xs },
  scrolled: { flexGrow: 1, paddingTop: SPACE.xs, paddingBottom: SPACE.lg },
});
