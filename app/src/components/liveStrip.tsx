import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SIZE, SPACE, TINTS } from '../constants/tokens';
import { useTheme } from '../constants/useTheme';
import { useRecorderStore } from '../store/recorderStore';
import { AppText } from './appText';
import { Icon } from './icon';
import { ChevronRight } from './icons';
import { RecordingTimer } from './recordingTimer';
import { Touch } from './touch';

/** Shows on every tab that the microphone is in use, and leads back to it. */
export function LiveStrip() {
  const { t } = useTranslation();
  const { colours } = useTheme();
  const navigation = useNavigation();
  const active = useRecorderStore((state) => state.active);
  const paused = useRecorderStore(({ phase }) => phase !== 'capturing');
  if (!active) return null;

  const isVisit = active.kind === 'visit';
  const name = isVisit ? active.patient?.displayLabel : undefined;
  const text = t(paused ? 'recorder.strip.paused' : 'recorder.strip.live', {
    name: name ?? t('recorder.strip.dictation'),
  });
  const tone = paused ? 'warn' : 'bad';

  return (
    <View role="region" aria-label={t('recorder.strip.label')}>
      <Touch
        label={text}
        onPress={() =>
          isVisit
            ? navigation.navigate('Recorder', { visitId: active.id })
            : navigation.navigate('Tabs', { screen: 'Dictate' })
        }
        style={[styles.strip, { backgroundColor: colours[TINTS[tone]] }]}>
        <View style={[styles.dot, { backgroundColor: colours[tone] }]} />
        <AppText weight={600} tone={tone} fill numberOfLines={2}>
          {text}
        </AppText>
        <RecordingTimer weight={600} tone={tone} />
        <Icon of={ChevronRight} tone={tone} />
      </Touch>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    minHeight: SIZE.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    outlineOffset: -2,
  },
  dot: { width: 10, height: 10, borderRadius: RADIUS.round },
});
