import { use, useState, type ReactNode } from 'react';
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';
import { TextInput, View, type TextInputProps } from 'react-native';
import { MAX_FONT_SCALE, palette } from '@/constants/theme';
import { phoneMask, type Mask } from '@/utils/masks';
import { InsideSheet } from './Sheet';
import { SheetInput } from './SheetInput';
import { Txt } from './Txt';

interface Props<Values extends FieldValues, Parsed> extends TextInputProps {
  control: Control<Values, unknown, Parsed>;
  name: Path<Values>;
  label: string;
  /** Shown on the error's line while there is no error. */
  hint?: string;
  prefix?: string;
  mask?: Mask;
  /** Turns the keyboard's return key into "Next", which calls this and keeps the keyboard open. */
  onNext?(): void;
}

/** The look of typed text. The frame around it shows the focus. */
export const INPUT_STYLE = {
  flex: 1,
  minWidth: 0,
  minHeight: 44,
  paddingVertical: 12,
  fontSize: 16,
  color: palette.ink,
  outlineWidth: 0,
  outlineStyle: 'solid',
} as const;

export const CODE_STYLE = { fontSize: 24, fontWeight: 'bold', letterSpacing: 8, textAlign: 'center' } as const;

/** A form's text field: the label above, and a line reserved for the error below. */
export function Field<Values extends FieldValues, Parsed>({
  control,
  name,
  label,
  hint,
  prefix,
  mask,
  onNext,
  className = '',
  style,
  onChangeText,
  ...input
}: Props<Values, Parsed>): ReactNode {
  const {
    field,
    fieldState: { error },
  } = useController({ control, name });
  const [focused, setFocused] = useState(false);
  const Input = use(InsideSheet) ? SheetInput : TextInput;
  const frame = focused ? 'border-primary-text' : 'border-outline';
  return (
    <View className={`gap-1 ${className}`}>
      <Txt kind="label">{label}</Txt>
      <View
        className={`flex-row items-center gap-2 rounded-xl border bg-white px-4 ${error ? 'border-error-fill' : frame}`}
      >
        {prefix ? <Txt>{prefix}</Txt> : null}
        <Input
          ref={field.ref}
          aria-label={label}
          value={field.value ?? ''}
          onChangeText={(typed) => {
            const text = mask ? mask(typed) : typed;
            field.onChange(text);
            onChangeText?.(text);
          }}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          // iOS lifts a multiline field above the keyboard only if it doesn't scroll by itself.
          scrollEnabled={input.multiline ? false : undefined}
          placeholderTextColor={palette.caption}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={[
            INPUT_STYLE,
            input.multiline ? { minHeight: 104, textAlignVertical: 'top' } : { minHeight: 50 },
            style,
          ]}
          {...(onNext && { enterKeyHint: 'next', submitBehavior: 'submit', onSubmitEditing: onNext })}
          {...input}
        />
      </View>
      <Txt kind="caption" tone={error && 'error'} aria-live="polite" className="min-h-5">
        {error?.message ?? hint}
      </Txt>
    </View>
  );
}

export function PhoneField<Values extends FieldValues, Parsed>(props: Props<Values, Parsed>): ReactNode {
  return <Field prefix="+7" placeholder="900 000-00-00" inputMode="tel" mask={phoneMask} {...props} />;
}
