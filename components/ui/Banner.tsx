import { StyleSheet } from 'react-native';
import { IconButton } from './Button';
import { useCardStyle } from './Card';
import { Icon, type IconName } from './Icon';
import { layout, Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface BannerProps {
  icon: IconName;
  text: string;
  onPress: () => unknown;
  dismiss?: { label: string; onPress: () => unknown };
  testID?: string;
}

/** One small line that asks for something. */
export function Banner({ icon, text, onPress, dismiss, testID }: BannerProps) {
  return (
    <Row testID={testID} gap={0} style={[useCardStyle(), styles.banner]}>
      <Touchable onPress={() => onPress()} style={[layout.fill, layout.row, styles.message]}>
        <Icon name={icon} size={16} tone="pending" />
        <Text variant="small" tone="ink" style={layout.fill}>
          {text}
        </Text>
        {!dismiss && <Icon name="chevron-right" size={16} />}
      </Touchable>
      {dismiss && <IconButton icon="x" {...dismiss} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { padding: 4 },
  message: { gap: 10, paddingHorizontal: 10, paddingVertical: 4 },
});
