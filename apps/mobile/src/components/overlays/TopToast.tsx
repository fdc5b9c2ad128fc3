import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER, palette } from '@/constants/theme';
import { useOverlays } from '@/stores/overlays';
import { Glyph, Txt } from '../common';

const SHOWN_MS = { success: 2500, error: 5000 };

export function TopToast(): ReactNode {
  const toast = useOverlays((overlays) => overlays.toast);
  const { top } = useSafeAreaInsets();
  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.text);
    const timer = setTimeout(() => useOverlays.setState({ toast: null }), SHOWN_MS[toast.kind]);
    return () => clearTimeout(timer);
  }, [toast]);
  if (!toast) return null;
  const failed = toast.kind === 'error';
  return (
    <Animated.View
      entering={FadeInUp.duration(200)}
      style={{ position: 'absolute', top: top + 8, left: GUTTER, right: GUTTER, zIndex: 1, pointerEvents: 'none' }}
    >
      <View
        role="alert"
        className={`flex-row items-center gap-3 rounded-2xl px-4 py-3 ${failed ? 'bg-error-fill' : 'bg-ink'}`}
      >
        <Glyph name={failed ? 'error' : 'check-circle'} color={failed ? palette.white : palette.primary.fill} />
        <Txt kind="label" className="flex-1" style={{ color: palette.white }}>
          {toast.text}
        </Txt>
      </View>
    </Animated.View>
  );
}
