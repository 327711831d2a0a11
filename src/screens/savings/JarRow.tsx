import {formatRupees, isJarFull, type SavingsJar} from '@potli/common';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {describeForecast} from '../../presentation/descriptions';
import {JarRing} from './JarRing';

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
            : t(
                jar.matchPaise > 0
                  ? 'savings.progressWithMatch'
                  : 'savings.progress',
                jar,
              )}
        </AppText>
        <AppText
          variant="subtitle"
          color={isJarFull(jar) ? 'positive' : 'secondary'}>
          {describeForecast(jar)}
        </AppText>
      </View>
      <Icon name="chevron-right" />
    </Pressable>
  );
};
