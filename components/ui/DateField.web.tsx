import { useColorScheme } from 'react-native';
import { useColors } from '@/hooks/useColors';
import type { DateFieldProps } from './dateFieldProps';
import { Labelled, useFieldStyle } from './Field';
import { textStyle } from './Text';

/** The phone's date picker draws nothing in a browser, which has one of its own. */
export function DateField({ label, value, onChange, max = '9999-12-31', error, testID }: DateFieldProps) {
  const { paddingHorizontal, ...box } = useFieldStyle(error);
  const { fontFamily, fontSize } = textStyle('body');
  const colorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const color = useColors().ink;
  return (
    <Labelled label={label} error={error}>
      <input
        type="date"
        aria-label={label}
        data-testid={testID}
        value={value}
        max={max}
        onChange={(event) => onChange(event.target.value)}
        style={{
          ...box,
          fontFamily,
          fontSize,
          color,
          colorScheme,
          padding: `0 ${paddingHorizontal - 4}px`,
          borderStyle: 'solid',
          boxSizing: 'border-box',
          width: '100%',
        }}
      />
    </Labelled>
  );
}
