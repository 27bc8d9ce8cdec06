import { useState, type Ref } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';

/** A scroll view that the keyboard can reach once its content overflows. */
export function Scroller(props: ScrollViewProps & { ref?: Ref<ScrollView> }) {
  const [frameHeight, setFrameHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      {...props}
      tabIndex={contentHeight > frameHeight + 1 ? 0 : undefined}
      onLayout={({ nativeEvent }) => setFrameHeight(nativeEvent.layout.height)}
      onContentSizeChange={(_width, height) => setContentHeight(height)}
    />
  );
}
