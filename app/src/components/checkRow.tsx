import { Checkbox } from 'expo-checkbox';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BRAND, RADIUS, SIZE, SPACE } from '../constants/tokens';
import { useTheme } from '../constants/useTheme';
import { AppText } from './appText';
import { CheckLabel, type CheckLabelProps } from './checkLabel';
import { Column, Row } from './layout';

export function CheckRow({
  trailing,
  ...toggle
}: Omit<CheckLabelProps, 'children'> & { trailing?: ReactNode }) {
  const { colours } = useTheme();
  const { text, caption, value, onChange, disabled } = toggle;
  // The tick is always white, which the dark theme's own fill would drown.
  const colour = value ? BRAND.ground : colours.edge;
  return (
    <CheckLabel {...toggle}>
      <Row gap={SPACE.md} style={styles.row}>
        <View style={[styles.box, { borderColor: colour }]}>
          <Checkbox
            accessible={false}
            importantForAccessibility="no"
            value={value}
            onValueChange={onChange}
            disabled={disabled}
            color={colour}
            // Unticked, a browser's is a white square in either theme.
            style={[styles.tick, !value && styles.unseen]}
          />
        </View>
        <Column fill>
          <AppText>{text}</AppText>
          {!!caption && (
            <AppText variant="caption" tone="inkSoft">
              {caption}
            </AppText>
          )}
        </Column>
        {trailing}
      </Row>
    </CheckLabel>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: SIZE.control, paddingVertical: SPACE.sm },
  box: { borderWidth: 2, borderRadius: RADIUS.tag, overflow: 'hidden' },
  tick: { width: 20, height: 20 },
  unseen: { opacity: 0 },
});
