import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { type IconName, IconWell } from './Icon';
import { Column, layout } from './Layout';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  hint?: string;
  children?: ReactNode;
}

export function EmptyState({ icon, title, hint, children }: EmptyStateProps) {
  return (
    <Column style={styles.frame}>
      <Column gap={6} style={layout.center}>
        <IconWell name={icon} />
        <Text variant="heading" role="heading" style={styles.text}>
          {title}
        </Text>
        {!!hint && (
          <Text variant="small" style={styles.text}>
            {hint}
          </Text>
        )}
      </Column>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  frame: { paddingVertical: 20 },
  text: { textAlign: 'center', alignSelf: 'stretch' },
});
