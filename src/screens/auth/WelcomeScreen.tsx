import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {IconCircle} from '../../components/Icon';
import {LanguagePicker} from '../../components/LanguagePicker';
import {ListRow} from '../../components/ListRow';
import {Logo} from '../../components/Logo';
import {Notice} from '../../components/Notice';
import type {ScreenProps} from '../../routes/types';
import {useSignOutCause} from '../../state/session';

const WelcomeScreen = ({navigation}: ScreenProps<'Welcome'>): ReactElement => {
  const {t} = useTranslation();
  const signOutCause = useSignOutCause();
  const {top, bottom} = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-primary" style={{paddingTop: top}}>
      <ScrollView bounces={false} contentContainerClassName="grow">
        <View className="grow items-center justify-center gap-1 p-5">
          <Logo size={120} />
          <AppText role="heading" variant="balance" color="inverse">
            {t('welcome.name')}
          </AppText>
          <AppText color="inverse" className="text-center">
            {t('welcome.tagline')}
          </AppText>
        </View>
        <View className="rounded-t-2xl bg-card px-5 pt-3">
          <ListRow
            leading={<IconCircle icon="star" color="positive" />}
            title={t('welcome.earn')}
            subtitle={t('welcome.earnDetail')}
          />
          <ListRow
            leading={<IconCircle icon="piggy-bank" color="warning" />}
            title={t('welcome.save')}
            subtitle={t('welcome.saveDetail')}
          />
          <ListRow
            leading={<IconCircle icon="credit-card" />}
            title={t('welcome.spend')}
            subtitle={t('welcome.spendDetail')}
          />
        </View>
      </ScrollView>
      <View
        className="gap-2 bg-card px-5 pt-3"
        style={{paddingBottom: bottom + 16}}>
        {signOutCause !== 'user' && (
          <Notice message={t(`signOutCauses.${signOutCause}`)} />
        )}
        <LanguagePicker />
        <Button
          label={t('welcome.start')}
          onPress={() => navigation.navigate('Phone')}
        />
      </View>
    </View>
  );
};

export default WelcomeScreen;
