import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {HintText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {RowCard} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';
import {Screen} from '../../components/Screen';
import type {ScreenProps} from '../../routes/types';
import {useUser} from '../../state/session';

const TOPICS = {
  parent: [
    'pending',
    'allowance',
    'autoTopup',
    'holiday',
    'match',
    'mistake',
    'secondParent',
    'declinedParent',
    'overrideParent',
    'cardPending',
    'lostPhoneParent',
    'metal',
    'alerts',
    'withdrawal',
    'lostNumber',
    'codes',
  ],
  child: [
    'reward',
    'declinedChild',
    'overrideChild',
    'cardPending',
    'jars',
    'fullJar',
    'cash',
    'lostPhoneChild',
    'metal',
    'visibility',
    'lostNumber',
    'codes',
  ],
} as const;

const HelpScreen = ({navigation, route}: ScreenProps<'Help'>): ReactElement => {
  const {t} = useTranslation();
  const {role} = useUser();
  const initialTopic = route.params?.topic;
  const [openTopic, setOpenTopic] = useState(initialTopic);
  // `initialTopic` comes first, so that its answer is in view.
  const topics = [
    ...TOPICS[role].filter(topic => topic === initialTopic),
    ...TOPICS[role].filter(topic => topic !== initialTopic),
  ];
  return (
    <Screen
      footer={
        <Button
          icon="message-text"
          label={t('feedback.open')}
          onPress={() => navigation.navigate('Feedback')}
        />
      }>
      <RowCard>
        {topics.map(topic => {
          const isOpen = topic === openTopic;
          return (
            <View key={topic}>
              <ListRow
                title={t(`help.${topic}.question`)}
                trailing={
                  <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} />
                }
                onPress={() => setOpenTopic(isOpen ? undefined : topic)}
              />
              {isOpen && (
                <HintText className="pb-3">
                  {t(`help.${topic}.answer`)}
                </HintText>
              )}
            </View>
          );
        })}
      </RowCard>
    </Screen>
  );
};

export default HelpScreen;
