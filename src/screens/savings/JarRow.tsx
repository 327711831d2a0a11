import {formatRupees, getProgressPercent, type SavingsJar} from '@potli/common';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {AnimatedCircularProgress} from 'react-native-circular-progress';
import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {describeForecast} from '../../presentation/descriptions';
import {useColors} from '../../theme/theme';

export const JarRing = ({
  jar,
  size,
}: {
  jar: SavingsJar;
  size: number;
}): ReactElement => {
  const {t} = useTranslation();
  const colors = useColors();
  const percent = getProgressPercent(jar);
  const isReached = percent === 100;
  return (
    <View
      accessible
      role="img"
      aria-label={t('savings.percent', {percent})}
      aria-hidden={jar.targetPaise === null}>
      <AnimatedCircularProgress
        size={size}
        width={Math.round(size / 10)}
        fill={percent}
        rotation={0}
        lineCap="round"
        tintColor={isReached ? colors.positive : colors.accent}
        backgroundColor={colors.border}>
        {() => (
          <Icon
            name={jar.icon}
            color={isReached ? 'positive' : 'warning'}
            size={Math.round(size * 0.42)}
          />
        )}
      </AnimatedCircularProgress>
    </View>
  );
};

export const JarRow = ({
  jar,
  childUserId,
}: {
  jar: SavingsJar;
  childUserId: string;
}): ReactElement => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {balancePaise, targetPaise} = jar;
  return (
    <Pressable
      role="button"
      className="flex-row items-center gap-3 py-2 active:opacity-60"
      onPress={() => navigation.navigate('Jar', {childUserId, jarId: jar.id})}>
      <JarRing jar={jar} size={60} />
      <View className="flex-1">
        <AppText>{jar.goalName}</AppText>
        <AppText isBold>
          {targetPaise === null
            ? formatRupees(balancePaise)
            : t('savings.progress', {balancePaise, targetPaise})}
        </AppText>
        <AppText
          variant="subtitle"
          color={getProgressPercent(jar) === 100 ? 'positive' : 'secondary'}>
          {describeForecast(jar)}
        </AppText>
      </View>
      <Icon name="chevron-right" />
    </Pressable>
  );
};
