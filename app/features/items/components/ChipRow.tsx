import {
  type ComponentProps,
  type ReactElement,
  useEffect,
  useRef,
  useState,
} from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { Chip } from '@app/components/Chip';
import { SPACING } from '@app/theme/theme';

type ChipOption<Value> = Omit<
  ComponentProps<typeof Chip>,
  'isSelected' | 'onPress'
> & { value: Value };

type Props<Value> = {
  label: string;
  options: ChipOption<Value>[];
  selectedValue: Value;
  onChange(value: Value): void;
};

/** A radio group that scrolls through the screen margins and keeps its selection in view. */
export function ChipRow<Value extends string | null>({
  label,
  options,
  selectedValue,
  onChange,
}: Props<Value>): ReactElement {
  const { width } = useSafeAreaFrame();
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<ScrollView>(null);
  const [chipCenters, setChipCenters] = useState(new Map<Value, number>());
  const selectedCenter = chipCenters.get(selectedValue) ?? 0;

  useEffect(() => {
    scrollViewRef.current?.scrollTo({
      x: Math.max(0, selectedCenter - width / 2),
      animated: !isMotionReduced,
    });
  }, [selectedCenter, width, isMotionReduced]);

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      role="radiogroup"
      aria-label={label}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.content}
    >
      {options.map(({ value, ...chipProps }) => (
        <View
          key={value ?? ''}
          onLayout={({ nativeEvent: { layout } }) =>
            setChipCenters(centers =>
              new Map(centers).set(value, layout.x + layout.width / 2),
            )
          }
        >
          <Chip
            {...chipProps}
            isSelected={value === selectedValue}
            onPress={() => onChange(value)}
          />
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, marginHorizontal: -SPACING.screenMargin },
  content: { gap: 7, paddingHorizontal: SPACING.screenMargin },
});
