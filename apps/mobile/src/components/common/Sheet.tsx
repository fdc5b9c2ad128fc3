import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useFocusEffect } from 'expo-router';
import { createContext, useCallback, useEffect, useRef, useState, type ReactNode } from 'react';
import { Keyboard, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER } from '@/constants/theme';
import { useAndroidBackButton } from '@/hooks/back-button';
import { Footer } from './Footer';
import { RoundButton } from './RoundButton';
import { Txt } from './Txt';

export const InsideSheet = createContext(false);

// The library's own parts announce themselves in English, so ours are silent and the title has a close button.
function Backdrop(props: BottomSheetBackdropProps): ReactNode {
  return (
    <View aria-hidden pointerEvents="box-none" className="absolute inset-0">
      <BottomSheetBackdrop
        {...props}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        opacity={0.4}
        accessible={false}
        accessibilityRole="none"
      />
    </View>
  );
}

function Ground({ style }: BottomSheetBackgroundProps): ReactNode {
  return <View pointerEvents="none" className="rounded-t-3xl bg-white" style={style} />;
}

function Handle(): ReactNode {
  return <View className="my-2 h-1 w-10 self-center rounded-full bg-line" />;
}

interface Props {
  open: boolean;
  title: string;
  onClose(): void;
  /** Stays visible while the content scrolls. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A bottom sheet as tall as its content. That content is drawn outside the screen, so it can't use navigation hooks. */
export function Sheet({ open, title, onClose, footer, children }: Props): ReactNode {
  const sheet = useRef<BottomSheetModal>(null);
  const shown = useRef(false);
  const { top, bottom } = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const [footerHeight, setFooterHeight] = useState(0);

  useEffect(() => {
    if (open === shown.current) return;
    shown.current = open;
    Keyboard.dismiss();
    if (open) sheet.current?.present();
    else sheet.current?.dismiss();
  }, [open]);

  useAndroidBackButton(open, onClose);

  // A notice or a link may open another screen beneath the sheet.
  useFocusEffect(useCallback(() => () => void (shown.current && sheet.current?.dismiss()), []));

  return (
    <BottomSheetModal
      ref={sheet}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      stackBehavior="push"
      topInset={top}
      maxDynamicContentSize={height - top - 2 * GUTTER}
      keyboardBlurBehavior="restore"
      backdropComponent={Backdrop}
      backgroundComponent={Ground}
      handleComponent={Handle}
      // The library ignores a dismissal that comes before the sheet's first layout.
      onChange={(index) => index >= 0 && !shown.current && sheet.current?.dismiss()}
      onDismiss={() => {
        if (!shown.current) return;
        shown.current = false;
        onClose();
      }}
    >
      <View role="dialog" aria-modal aria-label={title} className="flex-1">
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <View className="gap-3 px-4" style={{ paddingBottom: (footer ? footerHeight : bottom) + GUTTER }}>
            <View className="flex-row items-center gap-2">
              <Txt kind="title" role="heading" className="flex-1">
                {title}
              </Txt>
              <RoundButton glyph="close" label="Закрыть" onPress={onClose} />
            </View>
            <InsideSheet value>{children}</InsideSheet>
          </View>
        </BottomSheetScrollView>
        {/* Not `footerComponent`: it remounts whenever its content changes, which cancels a press in progress. */}
        {footer ? (
          <Footer
            bottomInset={bottom}
            className="absolute inset-x-0 bottom-0"
            onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
          >
            {footer}
          </Footer>
        ) : null}
      </View>
    </BottomSheetModal>
  );
}
