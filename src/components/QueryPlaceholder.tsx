import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, View} from 'react-native';
import {useAsyncAction} from '../hooks/useAsyncAction';
import {getErrorMessage} from '../presentation/errorMessages';
import {useIsOffline} from '../state/connection';
import type {QueryResult} from '../state/queries';
import {useColors} from '../theme/theme';
import {Button} from './Button';
import {EmptyState} from './EmptyState';
import {Screen} from './Screen';

/** The loading, offline or error state of a read that has no data yet. */
export const QueryPlaceholder = ({
  result,
}: {
  result: QueryResult<unknown>;
}): ReactElement => {
  const {t} = useTranslation();
  const isOffline = useIsOffline();
  const {isBusy, runAction} = useAsyncAction();
  if (!result.error && !isOffline) {
    return <Spinner />;
  }
  return (
    <EmptyState
      icon={isOffline ? 'cloud-off-outline' : 'alert-circle-outline'}
      color="warning"
      title={t('errors.loadTitle')}
      message={isOffline ? t('offline.noData') : getErrorMessage(result.error)}>
      <Button
        variant="secondary"
        label={t('actions.retry')}
        isBusy={isBusy}
        onPress={() => runAction(result.refetchData)}
      />
    </EmptyState>
  );
};

export const Spinner = (): ReactElement => {
  const {t} = useTranslation();
  return (
    <View className="p-8">
      <ActivityIndicator
        size="large"
        aria-label={t('actions.loading')}
        color={useColors().link}
      />
    </View>
  );
};

export const PlaceholderScreen = ({
  result,
}: {
  result: QueryResult<unknown>;
}): ReactElement => (
  <Screen>
    <QueryPlaceholder result={result} />
  </Screen>
);
