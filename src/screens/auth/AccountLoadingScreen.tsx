import type {Me} from '@potli/common';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {HeaderlessScreen} from '../../components/HeaderlessScreen';
import {QueryPlaceholder} from '../../components/QueryPlaceholder';
import {useSession} from '../../context/SessionContext';
import {useIsOffline} from '../../state/connection';
import type {QueryResult} from '../../state/queries';

/** Shown after signing in, until the first `/me` arrives. */
const AccountLoadingScreen = ({
  result,
}: {
  result: QueryResult<Me>;
}): ReactElement => {
  const {t} = useTranslation();
  const {signOut} = useSession();
  const isOffline = useIsOffline();
  return (
    <HeaderlessScreen>
      <QueryPlaceholder result={result} />
      {(Boolean(result.error) || isOffline) && (
        <Button
          variant="text"
          label={t('settings.signOut')}
          onPress={signOut}
        />
      )}
    </HeaderlessScreen>
  );
};

export default AccountLoadingScreen;
