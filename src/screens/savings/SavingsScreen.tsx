import {MAX_JAR_COUNT, sumBy} from '@potli/common';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {HintText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Card, RowCard} from '../../components/Card';
import {PlaceholderScreen} from '../../components/QueryPlaceholder';
import {Screen} from '../../components/Screen';
import {SummaryColumns} from '../../components/SummaryColumns';
import {MoneyActionButton} from '../../components/WriteButton';
import {useChildOverview} from '../../hooks/useQuery';
import {useChildTitle} from '../../hooks/useScreenTitle';
import {useSubjectUserId} from '../../hooks/useSubjectUserId';
import {MetalSummaryCard} from '../metal/MetalSummaryCard';
import {JarRow} from './JarRow';
import {describeSavingAdvice} from './savingAdvice';

/** The child's Save tab, and the parent's view of it. */
const SavingsScreen = (): ReactElement => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const childUserId = useSubjectUserId();
  const result = useChildOverview(childUserId);
  useChildTitle('savings');
  if (!result.data) {
    return <PlaceholderScreen result={result} />;
  }
  const {savingsJars, account} = result.data;
  return (
    <Screen result={result}>
      <Card>
        <SummaryColumns
          columns={[
            {
              label: t('savings.total'),
              amountPaise: sumBy(savingsJars, jar => jar.balancePaise),
              color: 'warning',
            },
            {label: t('savings.available'), amountPaise: account.balancePaise},
          ]}
        />
      </Card>
      {savingsJars.map(jar => (
        <RowCard key={jar.id}>
          <JarRow jar={jar} childUserId={childUserId} />
          <View className="flex-row items-center gap-3 border-t border-border py-2.5">
            {jar.targetPaise === null ? (
              <Button
                variant="secondary"
                isCompact
                className="flex-1"
                icon="bullseye-arrow"
                label={t('savings.setGoal')}
                onPress={() =>
                  navigation.navigate('JarForm', {childUserId, jar})
                }
              />
            ) : (
              <HintText className="flex-1">
                {describeSavingAdvice(jar)}
              </HintText>
            )}
            <MoneyActionButton
              variant={jar.isPrimary ? 'primary' : 'secondary'}
              isCompact
              icon="plus"
              label={t('savings.add')}
              accessibilityLabel={t('savings.addTo', jar)}
              onPress={() =>
                navigation.navigate('JarMove', {
                  childUserId,
                  jarId: jar.id,
                  direction: 'deposit',
                })
              }
            />
          </View>
        </RowCard>
      ))}
      {savingsJars.length < MAX_JAR_COUNT ? (
        <Button
          variant="secondary"
          icon="plus"
          label={t('savings.new')}
          onPress={() => navigation.navigate('JarForm', {childUserId})}
        />
      ) : (
        <HintText className="text-center">{t('savings.full')}</HintText>
      )}
      <MetalSummaryCard overview={result.data} />
    </Screen>
  );
};

export default SavingsScreen;
