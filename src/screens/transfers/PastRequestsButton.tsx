import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';

export const PastRequestsButton = (): ReactElement => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      variant="text"
      isCompact
      icon="history"
      label={t('request.past')}
      onPress={() => navigation.navigate('Requests')}
    />
  );
};
