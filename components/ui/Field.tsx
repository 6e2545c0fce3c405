import {
  type ComponentType,
  createContext,
  createElement,
  type ReactNode,
  type Ref,
  useContext,
  useState,
} from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';
import { RADIUS, SIZE } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';
import { Icon, type IconName } from './Icon';
import { Column, layout, Spread } from './Layout';
import { Text, textStyle } from './Text';
import { Touchable } from './Touchable';

export interface LabelledProps {
  label: string;
  /** Stands at the end of the label's line. */
  aside?: string;
  error?: string;
}

export function Labelled({ label, aside, error, children }: LabelledProps & { children: ReactNode }) {
  return (
    <Column gap={5}>
      <Spread>
        <Text variant="caption">{label}</Text>
        {!!aside && <Text variant="caption">{aside}</Text>}
      </Spread>
      {children}
      {!!error && <Problem text={error} />}
    </Column>
  );
}

export function Problem({ text }: { text: string }) {
  return (
    <Text variant="small" tone="overdue" role="alert" aria-live="polite">
      {text}
    </Text>
  );
}

export function useFieldStyle(error?: string, focused = false) {
  const colors = useColors();
  const borderColor = error ? colors.overdue : focused ? colors.ink : colors.line;
  return { ...box, backgroundColor: colors.card, borderColor };
}

type InputProps = TextInputProps & { ref?: Ref<TextInput> };

/** A sheet supplies its own input, which lifts it above the keyboard. */
export const InputContext = createContext<ComponentType<InputProps>>(TextInput);

function Input({ error, style, onFocus, onBlur, ...props }: InputProps & { error?: string }) {
  const colors = useColors();
  const [focused, setFocused] = useState(false);
  const { fontFamily, fontSize } = textStyle('body');
  return createElement(useContext(InputContext), {
    placeholderTextColor: colors.muted,
    maxFontSizeMultiplier: 2,
    onFocus(event) {
      setFocused(true);
      onFocus?.(event);
    },
    onBlur(event) {
      setFocused(false);
      onBlur?.(event);
    },
    style: [
      useFieldStyle(error, focused),
      styles.input,
      { fontFamily, fontSize, color: colors.ink },
      props.multiline && styles.multiline,
      style,
    ],
    ...props,
  });
}

export function Field({ label, aside, error, ...input }: LabelledProps & InputProps) {
  return (
    <Labelled label={label} aside={aside} error={error}>
      <Input aria-label={label} error={error} {...input} />
    </Labelled>
  );
}

export function SearchField({ label, ...input }: { label: string } & InputProps) {
  return (
    <View style={styles.search}>
      <Input
        testID="search"
        aria-label={label}
        placeholder={label}
        autoCorrect={false}
        returnKeyType="search"
        clearButtonMode="while-editing"
        style={{ paddingLeft: 38 }}
        {...input}
      />
      <View style={styles.searchIcon}>
        <Icon name="search" size={16} tone="muted" />
      </View>
    </View>
  );
}

interface FieldButtonProps {
  label: string;
  text: string;
  icon: IconName;
  onPress: () => void;
  error?: string;
  testID?: string;
}

/** Looks like a field, and opens a picker. */
export function FieldButton({ label, text, icon, error, ...props }: FieldButtonProps) {
  return (
    <Touchable
      aria-label={`${label}: ${text}`}
      style={[useFieldStyle(error), layout.row, styles.button]}
      {...props}
    >
      <Text style={layout.fill}>{text}</Text>
      <Icon name={icon} size={16} />
    </Touchable>
  );
}

const box = { minHeight: SIZE.field, borderRadius: RADIUS.field, borderWidth: 1, paddingHorizontal: 14 };

const styles = StyleSheet.create({
  input: { paddingVertical: 12, outlineWidth: 0, outlineStyle: 'solid' },
  multiline: { minHeight: 76, textAlignVertical: 'top' },
  search: { justifyContent: 'center' },

  searchIcon: { position: 'absolute', left: 14, pointerEvents: 'none' },
  button: { gap: 6, paddingVertical: 6 },
});
