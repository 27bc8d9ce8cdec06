import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/**
 * Has a phone's screen reader say `text` whenever it appears or changes.
 * A browser does that itself for an element with the role alert or status.
 */
export function useLiveRegion(text: string | undefined): void {
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}
