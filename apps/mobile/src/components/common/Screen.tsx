import { useKeyboardShown } from '@/hooks/keyboard';
import { createContext, use, useRef, type ReactNode } from 'react';
import { KeyboardAvoidingView, Platform, ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER, palette } from '@/constants/theme';
import { useBottomClearance, useScrollToTop } from '@/hooks/navigation';
import { useOnline } from '@/hooks/queries';
import { useRefresh } from '@/hooks/refresh';
import { useSignedIn } from '@/stores/session';
import { Footer } from './Footer';
import { GuestState, type GuestPitch } from './GuestState';
import { Header } from './Header';
import { Note } from './Note';

export const SIGN_IN_OFFLINE_TEXT = 'Нет сети. Для входа нужен интернет.';

interface Props {
  /** Gives the usual inner header. A tab passes its own `header` instead. */
  title?: string;
  action?: ReactNode;
  header?: ReactNode;
  /** Set on a personal screen: what a guest sees in place of its content. */
  guest?: GuestPitch;
  offlineText?: string;
  children: ReactNode;
}

/** Every screen's frame: safe area, header, the offline banner, and room for the keyboard. */
export function Screen({
  title,
  action,
  header,
  guest,
  offlineText = 'Нет сети. Показываем сохранённое.',
  children,
}: Props): ReactNode {
  const { top } = useSafeAreaInsets();
  const online = useOnline();
  // Android reports a closed keyboard as if it still covered the height of the system bars.
  const avoiding = useKeyboardShown() || Platform.OS !== 'android';
  const shut = !useSignedIn() && guest;
  return (
    // Android draws edge to edge and no longer resizes the window, so both phones need the padding.
    <KeyboardAvoidingView
      behavior="padding"
      enabled={avoiding}
      style={{ flex: 1, paddingTop: top, backgroundColor: palette.white }}
    >
      {title === undefined ? header : <Header title={title} action={shut ? null : action} />}
      {!online && (
        <Note tone="bonus" glyph="wifi-off" text={shut ? SIGN_IN_OFFLINE_TEXT : offlineText} className="mx-4 mt-2" />
      )}
      {shut ? (
        <Body>
          <GuestState {...shut} />
        </Body>
      ) : (
        children
      )}
    </KeyboardAvoidingView>
  );
}

interface BodyProps {
  /** Called on a pull, and on coming back to the screen. */
  onRefresh?(): Promise<unknown>;
  /** Pinned below the content, clear of the keyboard and the home bar. */
  footer?: ReactNode;
  children: ReactNode;
}

const InsideBody = createContext(false);

/** A screen's scrolling content, with gutters. Inside another Body it adds nothing. */
export function Body({ onRefresh, footer, children }: BodyProps): ReactNode {
  const clearance = useBottomClearance();
  const refreshControl = useRefresh(onRefresh);
  const scrollRef = useRef<ScrollView>(null);
  useScrollToTop(scrollRef);
  if (use(InsideBody)) return children;
  return (
    <InsideBody value>
      <ScrollView
        ref={scrollRef}
        tabIndex={0}
        style={{ flex: 1 }}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        contentContainerStyle={{
          flexGrow: 1,
          gap: GUTTER,
          padding: GUTTER,
          paddingBottom: GUTTER + (footer ? 0 : clearance),
        }}
      >
        {children}
      </ScrollView>
      {footer ? <Footer bottomInset={clearance}>{footer}</Footer> : null}
    </InsideBody>
  );
}
