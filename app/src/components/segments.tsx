import { StyleSheet, View } from 'react-native';
import { RADIUS, SIZE, SPACE } from '../constants/tokens';
import { useTheme } from '../constants/useTheme';
import { AppText } from './appText';
import { Row } from './layout';
import { Touch } from './touch';

interface Props<Value> {
  label: string;
  options: readonly { value: Value; text: string; count?: number }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function Segments<Value extends string>({
  label,
  options,
  value,
  onChange,
}: Props<Value>) {
  const { colours } = useTheme();
  const thumb = { backgroundColor: colours.card, borderColor: colours.line };
  return (
    <Row
      role="tablist"
      aria-label={label}
      gap={0}
      wrap
      style={[styles.track, { backgroundColor: colours.well }]}>
      {options.map(({ value: option, text, count }) => {
        const selected = option === value;
        const badge = selected ? colours.tint : colours.line;
        return (
          <Touch
            key={option}
            role="tab"
            label={count ? `${text}, ${count}` : text}
            selected={selected}
            onPress={() => onChange(option)}
            style={styles.segment}>
            {selected && <View style={[styles.thumb, thumb]} />}
            <Row gap={SPACE.xs} center>
              <AppText
                variant="chip"
                weight={selected ? 600 : 500}
                tone={selected ? 'link' : 'inkSoft'}>
                {text}
              </AppText>
              {!!count && (
                <View style={[styles.count, { backgroundColor: badge }]}>
                  <AppText variant="tag" tone={selected ? 'link' : 'ink'}>
                    {count}
                  </AppText>
                </View>
              )}
            </Row>
          </Touch>
        );
      })}
    </Row>
  );
}

const INSET = 3;

const styles = StyleSheet.create({
  track: { borderRadius: RADIUS.field },
  segment: {
    flexGrow: 1,
    minHeight: SIZE.target,
    justifyContent: 'center',
    padding: SPACE.xs,
    borderRadius: RADIUS.field,
  },
  thumb: {
    position: 'absolute',
    top: INSET,
    bottom: INSET,
    left: INSET,
    right: INSET,
    borderWidth: 1,
    borderRadius: RADIUS.field - INSET,
  },
  count: {
    minWidth: 18,
    alignItems: 'center',
    paddingHorizontal: SPACE.xs,
    paddingVertical: 1,
    borderRadius: RADIUS.round,
  },
});
