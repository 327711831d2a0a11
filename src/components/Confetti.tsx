import {useEffect, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import {useColors, type ColorRole} from '../theme/theme';

const BURST_MS = 1_600;
const CONFETTI_COLORS: ColorRole[] = [
  'accent',
  'positive',
  'series-3',
  'link',
  'series-1',
  'series-2',
];
const CONFETTI_COUNT = 24;

const styles = StyleSheet.create({
  confetti: {
    position: 'absolute',
    left: '50%',
    top: 56,
    width: 8,
    height: 12,
    borderRadius: 2,
  },
});

const ConfettiPiece = ({
  index,
  progress,
}: {
  index: number;
  progress: SharedValue<number>;
}): ReactElement => {
  const backgroundColor =
    useColors()[CONFETTI_COLORS[index % CONFETTI_COLORS.length] ?? 'accent'];
  const angle = (index / CONFETTI_COUNT) * 2 * Math.PI;
  const distance = 90 + (index % 5) * 22;
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: 1 - progress.value ** 3,
    transform: [
      {translateX: Math.cos(angle) * distance * progress.value},
      {
        translateY:
          Math.sin(angle) * distance * 0.6 * progress.value +
          200 * progress.value ** 2,
      },
      {rotate: `${(index + 6) * 40 * progress.value}deg`},
    ],
  }));
  return (
    <Animated.View
      style={[styles.confetti, {backgroundColor}, animatedStyle]}
    />
  );
};

/** One burst, which plays when it mounts. */
export const Confetti = (): ReactElement => {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.value = withTiming(1, {duration: BURST_MS});
  }, [progress]);
  return (
    <>
      {Array.from({length: CONFETTI_COUNT}, (_, index) => (
        <ConfettiPiece key={index} index={index} progress={progress} />
      ))}
    </>
  );
};
