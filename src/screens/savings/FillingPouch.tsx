import type {SavingsJar} from '@potli/common';
import {useIsFocused} from '@react-navigation/native';
import {useEffect, useId, useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {ClipPath, Path, Rect, Svg} from 'react-native-svg';
import {Icon} from '../../components/Icon';
import {POUCH_PATHS} from '../../components/Logo';
import {useColors} from '../../theme/theme';

const BODY_TOP_Y = 31;
const BODY_HEIGHT = 59;
const COIN_DROP_MS = 700;

/** Plays once when it mounts. With reduced motion, Reanimated skips to the end, where the coin is invisible. */
const FallingCoin = ({distance}: {distance: number}): ReactElement => {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.value = withTiming(1, {duration: COIN_DROP_MS});
  }, [progress]);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: 1 - progress.value ** 4,
    transform: [{translateY: distance * (progress.value - 0.6)}],
  }));
  return (
    <Animated.View style={[styles.coin, animatedStyle]}>
      <View className="h-7 w-7 items-center justify-center rounded-full border-2 border-accent-dark bg-accent-light">
        <Icon name="currency-inr" color="accent-foreground" size={16} />
      </View>
    </Animated.View>
  );
};

const styles = StyleSheet.create({coin: {position: 'absolute', top: 0}});

/** Counts the increases of `balancePaise`. One that happens under another screen counts when this one is back in view. */
function useDepositCount(balancePaise: number): number {
  const isFocused = useIsFocused();
  const [observed, setObserved] = useState({balancePaise, depositCount: 0});
  if (isFocused && balancePaise !== observed.balancePaise) {
    setObserved({
      balancePaise,
      depositCount:
        observed.depositCount + Number(balancePaise > observed.balancePaise),
    });
  }
  return observed.depositCount;
}

export const FillingPouch = ({
  jar,
  percent,
  size,
}: {
  jar: SavingsJar;
  percent: number;
  size: number;
}): ReactElement => {
  const colors = useColors();
  const clipId = useId();
  const depositCount = useDepositCount(jar.balancePaise);
  return (
    <View className="items-center">
      <Svg width={size} height={size} viewBox="0 0 96 96">
        <ClipPath id={clipId}>
          <Path d={POUCH_PATHS.body} />
        </ClipPath>
        <Path d={POUCH_PATHS.top} fill={colors['accent-dark']} />
        <Path d={POUCH_PATHS.body} fill={colors['accent-pale']} />
        <Rect
          x={0}
          y={BODY_TOP_Y + BODY_HEIGHT * (1 - percent / 100)}
          width={96}
          height={BODY_HEIGHT}
          fill={colors.accent}
          clipPath={`url(#${clipId})`}
        />
        <Path
          d={POUCH_PATHS.body}
          fill="none"
          stroke={colors['accent-dark']}
          strokeWidth={2}
        />
        <Path
          d={POUCH_PATHS.cord}
          fill="none"
          stroke={colors['member-orange']}
          strokeWidth={4}
          strokeLinecap="round"
        />
      </Svg>
      <View className="absolute top-1/2">
        <Icon
          name={jar.icon}
          color="accent-foreground"
          size={Math.round(size / 3)}
        />
      </View>
      {depositCount > 0 && (
        <FallingCoin key={depositCount} distance={size * 0.8} />
      )}
    </View>
  );
};
