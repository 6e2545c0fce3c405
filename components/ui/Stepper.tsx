import { IconButton } from './Button';
import { layout, Row } from './Layout';
import { Text } from './Text';

interface StepperProps {
  text: string;
  /** The spoken labels of the two arrows. */
  earlier: string;
  later: string;
  isLast: boolean;
  onStep: (direction: 1 | -1) => void;
}

export function Stepper({ text, earlier, later, isLast, onStep }: StepperProps) {
  return (
    <Row gap={4}>
      <IconButton testID="period-previous" icon="chevron-left" label={earlier} onPress={() => onStep(-1)} />
      <Text testID="period" aria-live="polite" style={[layout.fill, layout.centerText]}>
        {text}
      </Text>
      <IconButton
        testID="period-next"
        icon="chevron-right"
        label={later}
        disabled={isLast}
        onPress={() => onStep(1)}
      />
    </Row>
  );
}
