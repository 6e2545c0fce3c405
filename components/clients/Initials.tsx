import { StyleSheet, View } from 'react-native';
import { layout } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useColors } from '@/hooks/useColors';
import { initialsOf } from '@/lib/rules/text';
import { filled } from '../ui/looks';

export function Initials({ name }: { name: string }) {
  return (
    <View aria-hidden style={[layout.center, styles.initials, filled(useColors().well)]}>
      <Text variant="strong" allowFontScaling={false}>
        {initialsOf(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  initials: { width: 40, height: 40, borderRadius: 20 },
});
