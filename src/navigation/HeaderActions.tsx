import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../components/AppText';
import {IconButton} from '../components/Button';
import {useMe, useUser} from '../state/session';

const MAX_BADGE_COUNT = 99;

export const HeaderActions = (): ReactElement => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {role} = useUser();
  const unreadCount = useMe().unreadNotificationCount;
  return (
    <View className="flex-row pr-2">
      <View>
        <IconButton
          icon="bell"
          color="inverse"
          label={t('inbox.open', {unreadCount})}
          onPress={() => navigation.navigate('Notifications')}
        />
        {unreadCount > 0 && (
          <View
            aria-hidden
            className="pointer-events-none absolute right-0 top-0.5 min-w-[18px] items-center rounded-full bg-accent px-1 py-px">
            <AppText
              variant="caption"
              color="accent-foreground"
              isBold
              allowFontScaling={false}>
              {unreadCount > MAX_BADGE_COUNT
                ? `${MAX_BADGE_COUNT}+`
                : unreadCount}
            </AppText>
          </View>
        )}
      </View>
      {role === 'child' && (
        <IconButton
          icon="cog"
          color="inverse"
          label={t('titles.Settings')}
          onPress={() => navigation.navigate('Settings')}
        />
      )}
    </View>
  );
};
