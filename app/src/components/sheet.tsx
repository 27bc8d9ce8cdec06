import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SHADOWS, SIZE, SPACE } from '../constants/tokens';
import { useTheme } from '../constants/useTheme';
import { AppText } from './appText';
import { ConfirmDialog } from './confirmDialog';
import { IconButton } from './iconButton';
import { X } from './icons';
import { Column, Row } from './layout';
import { Overlay } from './overlay';
import { Scroller } from './scroller';
import { useSheetMotion } from './useSheetMotion';

interface Props {
  /** May be left out by a caller that renders the sheet only while open. */
  visible?: boolean;
  title: string;
  caption?: string;
  onClose: () => void;
  /** Buttons that stay in view under the scrolling content, in a column. */
  footer?: ReactNode;
  /** Takes half the screen at most and leaves the rest undimmed, to be read. */
  peek?: boolean;
  /** It holds typed text, so closing it asks first. */
  unsaved?: boolean;
  children?: ReactNode;
}

/** Rises from the bottom on a phone; is a dialog when the window is wide. */
export function Sheet({ visible = true, ...props }: Props) {
  return visible ? <OpenSheet {...props} /> : null;
}

function OpenSheet({
  title,
  caption,
  footer,
  peek,
  children,
  ...props
}: Props) {
  const { t } = useTranslation();
  const { colours, wide, largeText } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const [asking, setAsking] = useState(false);
  const onClose = props.unsaved ? () => setAsking(true) : props.onClose;
  const { drag, motion } = useSheetMotion(!wide, onClose);
  const peeks = peek && !wide && !largeText;

  return (
    <Overlay
      label={title}
      place={wide ? 'centre' : 'bottom'}
      scrim={!peeks}
      onClose={onClose}>
      <Animated.View
        onAccessibilityEscape={onClose}
        style={[
          styles.card,
          wide ? styles.dialog : styles.sheet,
          peeks && styles.peek,
          {
            backgroundColor: colours.card,
            borderColor: colours.line,
            paddingBottom: (wide ? 0 : bottom) + SPACE.md,
          },
          motion,
        ]}>
        <Row style={styles.head}>
          <GestureDetector gesture={drag}>
            <View collapsable={false} style={styles.grip}>
              <AppText variant="title" heading>
                {title}
              </AppText>
              {!!caption && (
                <AppText variant="caption" tone="inkSoft">
                  {caption}
                </AppText>
              )}
            </View>
          </GestureDetector>
          <IconButton
            icon={X}
            label={t('common.close')}
            onPress={onClose}
            style={styles.close}
          />
        </Row>
        {!wide && (
          <View style={[styles.handle, { backgroundColor: colours.edge }]} />
        )}
        <Scroller style={styles.scroll} contentContainerStyle={styles.body}>
          {children}
        </Scroller>
        {!!footer && (
          <Column gap={SPACE.sm} style={styles.footer}>
            {footer}
          </Column>
        )}
      </Animated.View>
      <ConfirmDialog
        visible={asking}
        title={t('common.unsaved.title')}
        message={t('common.unsaved.message')}
        cancelText={t('common.unsaved.stay')}
        confirmText={t('common.discard')}
        onConfirm={props.onClose}
        onCancel={() => setAsking(false)}
      />
    </Overlay>
  );
}

const styles = StyleSheet.create({
  card: {
    width: '100%',
    flexShrink: 1,
    borderWidth: 1,
    boxShadow: SHADOWS.raised,
  },
  sheet: {
    maxWidth: SIZE.content,
    borderBottomWidth: 0,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  dialog: { maxWidth: SIZE.dialog, borderRadius: RADIUS.sheet },
  peek: { maxHeight: '52%' },
  head: { alignItems: 'flex-start', paddingRight: SPACE.xs },
  grip: {
    flex: 1,
    paddingTop: SPACE.xl,
    paddingBottom: SPACE.sm,
    paddingLeft: SPACE.lg,
  },
  close: { marginTop: SPACE.lg },
  handle: {
    position: 'absolute',
    top: SPACE.sm,
    alignSelf: 'center',
    width: 36,
    height: 4,
    borderRadius: RADIUS.round,
    opacity: 0.5,
    pointerEvents: 'none',
  },
  scroll: { flexGrow: 0 },
  body: {
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.xs,
  },
  footer: {
    paddingHorizontal: SPACE.lg,
    paddingTop: SPACE.md,
    paddingBottom: SPACE.xs,
  },
});
