import {useNavigation} from '@react-navigation/native';
import {useEffect, type PropsWithChildren, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo, ScrollView} from 'react-native';
import {Button} from './Button';
import {Card} from './Card';
import {EmptyState} from './EmptyState';
import {ScreenFrame} from './Screen';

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
    <ScreenFrame>
      {/* The margin is where the form's button was, so the second tap of a double tap hits nothing. */}
      <ScrollView className="mb-16" contentContainerClassName="gap-3 p-3">
        <Card>
          <EmptyState
            isIllustrated={isSuccess}
            icon={isSuccess ? 'check-bold' : 'close-thick'}
            color={isSuccess ? 'positive' : 'negative'}
            title={title}
            message={message}
          />
          <Button label={t('actions.done')} onPress={navigation.goBack} />
        </Card>
        {children}
      </ScrollView>
    </ScreenFrame>
  );
};
