import {
  QUOTE_LIFETIME_MS,
  SECOND_MS,
  type MetalPrice,
  type TradeSide,
} from '@potli/common';
import {useEffect, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {IconButton} from '../../components/Button';
import {ListRow} from '../../components/ListRow';
import {useServerTime} from '../../hooks/useServerTime';
import {useColors} from '../../theme/theme';
import {MetalIcon} from './MetalSummaryCard';

const styles = StyleSheet.create({bar: {height: 6, transformOrigin: 'left'}});

const CountdownBar = ({remainingMs}: {remainingMs: number}): ReactElement => {
  const backgroundColor = useColors().primary;
  const fraction = remainingMs / QUOTE_LIFETIME_MS;
  const scale = useSharedValue(fraction);
  useEffect(() => {
    scale.value = withTiming(fraction, {
      duration: SECOND_MS,
      easing: Easing.linear,
    });
  }, [fraction, scale]);
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{scaleX: scale.value}],
  }));
  return (
    <View className="overflow-hidden rounded-full bg-border">
      <Animated.View style={[styles.bar, {backgroundColor}, animatedStyle]} />
    </View>
  );
};

export const QuoteCard = ({
  quote,
  side,
  onRefresh,
}: {
  quote: MetalPrice;
  side: TradeSide;
  onRefresh(): void;
}): ReactElement => {
  const {t} = useTranslation();
  const remainingMs = Math.max(
    quote.validUntil.getTime() - useServerTime(SECOND_MS).getTime(),
    0,
  );
  const secondCount = Math.ceil(remainingMs / SECOND_MS);
  const countdown = `${Math.floor(secondCount / 60)}:${String(secondCount % 60).padStart(2, '0')}`;
  return (
    <View className="rounded-card bg-card px-4 pb-4 pt-1.5">
      <ListRow
        leading={<MetalIcon metal={quote.metal} />}
        title={t('metal.perGram', {
          pricePaise:
            side === 'buy' ? quote.buyPerGramPaise : quote.sellPerGramPaise,
        })}
        subtitle={
          remainingMs > 0
            ? t('metal.locked', {countdown})
            : t('metal.expired', {countdown})
        }
        subtitleColor={remainingMs > 0 ? 'secondary' : 'negative'}
        control={
          <IconButton
            icon="refresh"
            label={t('metal.latestPrice')}
            onPress={onRefresh}
          />
        }
      />
      <CountdownBar remainingMs={remainingMs} />
    </View>
  );
};
