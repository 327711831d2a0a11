import {useNavigation} from '@react-navigation/native';
import {useEffect, type PropsWithChildren, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo} from 'react-native';
import {Button} from './Button';
import {Card} from './Card';
import {EmptyState} from './EmptyState';
import {Screen} from './Screen';

interface Props extends PropsWithChildren {
  title: string;
  message?: string;
  isSuccess?: boolean;
}

/** Replaces a form once it has an outcome. Done leaves the screen. */
export const ResultView = ({
  title,
  message,
  isSuccess = true,
  children,
}: Props): ReactElement => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);
  return (
    <Screen
      footer={<Button label={t('actions.done')} onPress={navigation.goBack} />}>
      <Card>
        <EmptyState
          isIllustrated={isSuccess}
          icon={isSuccess ? 'check-bold' : 'close-thick'}
          color={isSuccess ? 'positive' : 'negative'}
          title={title}
          message={message}
        />
      </Card>
      {children}
    </Screen>
  );
};
