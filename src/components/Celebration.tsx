import {useEffect, useEffectEvent, type ReactElement} from 'react';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useColors, type ColorRole} from '../theme/theme';
import {AppText, HintText} from './AppText';
import {Logo} from './Logo';

const VISIBLE_MS = 5_000;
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

const Confetti = ({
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
  const animatedStyle = useAnimatedStyle(
    () => ({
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
    }),
    [angle, distance, index, progress],
  );
  return (
    <Animated.View
      style={[styles.confetti, {backgroundColor}, animatedStyle]}
    />
  );
};

interface Props {
  title: string;
  body?: string;
  onClose(): void;
}

/** A short banner with confetti, over the header. Touches pass through it. */
export const Celebration = ({title, body, onClose}: Props): ReactElement => {
  const {top} = useSafeAreaInsets();
  const progress = useSharedValue(0);
  const closeBanner = useEffectEvent(onClose);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
    progress.value = withTiming(1, {duration: BURST_MS});
    const timer = setTimeout(() => closeBanner(), VISIBLE_MS);
    return () => clearTimeout(timer);
  }, [progress, title]);

  return (
    <View
      className="pointer-events-none absolute left-2 right-2"
      style={{top: top + 4}}>
      {Array.from({length: CONFETTI_COUNT}, (_, index) => (
        <Confetti key={index} index={index} progress={progress} />
      ))}
      <View
        role="status"
        className="flex-row items-center gap-3 rounded-2xl border-2 border-accent bg-card px-3 py-2">
        <Logo size={44} />
        <View className="flex-1">
          <AppText isBold>{title}</AppText>
          {body ? <HintText>{body}</HintText> : null}
        </View>
      </View>
    </View>
  );
};
