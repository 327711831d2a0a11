import {isJarFull, multiplyAndDivide, type SavingsJar} from '@potli/common';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  AnimatedCircularProgress,
  CircularProgress,
} from 'react-native-circular-progress';
import {useReducedMotion} from 'react-native-reanimated';
import {Path, Svg} from 'react-native-svg';
import {useColors} from '../../theme/theme';
import {FillingPouch} from './FillingPouch';

const MIN_MARKED_SIZE = 100;

function getTargetPercent(
  {targetPaise}: SavingsJar,
  amountPaise: number,
): number {
  return targetPaise === null
    ? 0
    : Math.min(multiplyAndDivide(amountPaise, 100, targetPaise, 'down'), 100);
}

/** The child's savings fill the ring from the top. A parent's part is the segment at its end. */
export const JarRing = ({
  jar,
  size,
}: {
  jar: SavingsJar;
  size: number;
}): ReactElement => {
  const {t} = useTranslation();
  const colors = useColors();
  const isMotionReduced = useReducedMotion();
  const percent = getTargetPercent(jar, jar.balancePaise + jar.matchPaise);
  const matchPercent = getTargetPercent(jar, jar.matchPaise);
  const width = Math.round(size / 13);
  const center = size / 2;
  const fillPercent =
    jar.targetPaise === null && jar.balancePaise > 0 ? 50 : percent;
  return (
    <View
      accessible
      role="img"
      aria-label={t('savings.percent', {percent})}
      aria-hidden={jar.targetPaise === null}
      className="items-center justify-center">
      <AnimatedCircularProgress
        size={size}
        width={width}
        fill={getTargetPercent(jar, jar.balancePaise)}
        duration={isMotionReduced ? 0 : 500}
        rotation={0}
        tintColor={isJarFull(jar) ? colors.positive : colors.accent}
        backgroundColor={colors.border}
      />
      {jar.matchPaise > 0 && (
        <View className="absolute">
          <CircularProgress
            size={size}
            width={width}
            fill={matchPercent}
            rotation={360 - matchPercent * 3.6}
            tintColor={colors.link}
          />
        </View>
      )}
      {size >= MIN_MARKED_SIZE && (
        <View className="absolute">
          <Svg width={size} height={size}>
            <Path
              d={`M${center} 0v${width}M${size} ${center}h-${width}M${center} ${size}v-${width}M0 ${center}h${width}`}
              stroke={colors.card}
              strokeWidth={3}
            />
          </Svg>
        </View>
      )}
      <View className="absolute">
        <FillingPouch
          jar={jar}
          percent={fillPercent}
          size={Math.round(size * 0.66)}
        />
      </View>
    </View>
  );
};
