import {
  formatRupees,
  metalSchema,
  type ChildOverview,
  type Metal,
  type MetalHolding,
} from '@potli/common';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {SectionCard} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';
import {formatGrams} from '../../presentation/formatters';

export const MetalIcon = ({
  metal,
}: Pick<MetalHolding, 'metal'>): ReactElement => (
  <View
    className={`h-10 w-10 items-center justify-center rounded-full ${metal === 'gold' ? 'bg-accent' : 'bg-silver'}`}>
    <Icon name="gold" color="accent-foreground" size={22} />
  </View>
);

export const HoldingRow = ({
  holding,
  onPress,
}: {
  holding: MetalHolding;
  onPress?(): void;
}): ReactElement => {
  const {t} = useTranslation();
  return (
    <ListRow
      leading={<MetalIcon metal={holding.metal} />}
      title={t(`metalGrades.${holding.metal}`)}
      subtitle={formatGrams(holding.milligrams)}
      trailing={
        holding.valuePaise !== null && (
          <AppText isBold>{formatRupees(holding.valuePaise)}</AppText>
        )
      }
      onPress={onPress}
    />
  );
};

export const MetalSummaryCard = ({
  overview,
}: {
  overview: ChildOverview;
}): ReactElement => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const openHoldings = (metal?: Metal): void =>
    navigation.navigate('MetalHoldings', {
      childUserId: overview.user.id,
      metal,
    });
  return (
    <SectionCard
      title={t('metal.summary')}
      action={{label: t('metal.buyOrSell'), onPress: openHoldings}}>
      {overview.metalHoldings.map((holding, index) => (
        <HoldingRow
          key={index}
          holding={holding}
          onPress={() =>
            openHoldings(metalSchema.safeParse(holding.metal).data)
          }
        />
      ))}
    </SectionCard>
  );
};
