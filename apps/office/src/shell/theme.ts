import { palette, type Tone } from '@lukoshko/core';
import {
  colorsTuple,
  createTheme,
  darken,
  defaultVariantColorsResolver,
  lighten,
  type CSSVariablesResolver,
  type VariantColorsResolver,
} from '@mantine/core';

const TONES: Tone[] = ['primary', 'bonus', 'family', 'info', 'gift', 'error', 'neutral'];

/** Mantine's variants in the palette's own terms, so `color="bonus"` means what `tone="bonus"` does in the app. */
const variantColorResolver: VariantColorsResolver = (input) => {
  const usual = defaultVariantColorsResolver(input);
  const tone = TONES.find((name) => name === input.color);
  if (!tone) return usual;
  const { fill, label, text, tint } = palette[tone];
  if (input.variant === 'filled') return { ...usual, background: fill, hover: darken(fill, 0.06), color: label };
  if (input.variant === 'light') return { ...usual, background: tint, hover: lighten(tint, 0.4), color: text };
  if (input.variant === 'subtle' || input.variant === 'outline') return { ...usual, hover: tint, color: text };
  return usual;
};

const overlayProps = { backgroundOpacity: 0.35 };
/** Mantine outlines fields in this grey, which is too faint to see. */
const outlined = { '--mantine-color-gray-4': palette.outline };

export const theme = createTheme({
  colors: Object.fromEntries(TONES.map((tone) => [tone, colorsTuple(palette[tone].text)])),
  primaryColor: 'primary',
  black: palette.ink,
  defaultRadius: 'md',
  radius: { md: '12px', lg: '16px' },
  cursorType: 'pointer',
  respectReducedMotion: true,
  variantColorResolver,
  components: {
    // With no variant named, Mantine takes a button's label from the resolver above, but not its fill.
    Button: { defaultProps: { variant: 'filled' } },
    ActionIcon: { defaultProps: { variant: 'filled' } },
    Paper: { defaultProps: { withBorder: true, radius: 'lg' } },
    Badge: { defaultProps: { variant: 'light', tt: 'none', miw: 'max-content', fz: 'xs' } },
    CloseButton: { defaultProps: { 'aria-label': 'Закрыть' } },
    Input: { styles: { wrapper: outlined } },
    Checkbox: { styles: { root: outlined } },
    InputClearButton: { defaultProps: { 'aria-label': 'Очистить' } },
    InputWrapper: { defaultProps: { inputWrapperOrder: ['label', 'input', 'error', 'description'] } },
    Select: { defaultProps: { nothingFoundMessage: 'Ничего не найдено' } },
    Modal: { defaultProps: { centered: true, radius: 'lg', overlayProps }, styles: { title: { fontWeight: 700 } } },
    Drawer: { defaultProps: { position: 'right', overlayProps }, styles: { title: { fontWeight: 700 } } },
  },
});

/** Mantine's own greys and red fall short of 4.5:1. */
export const readableColours: CSSVariablesResolver = () => ({
  variables: {},
  dark: {},
  light: {
    '--mantine-color-dimmed': palette.caption,
    '--mantine-color-placeholder': palette.caption,
    '--mantine-color-error': palette.error.text,
  },
});
