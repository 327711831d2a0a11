import type {Invite} from '@potli/common';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText, HintText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {useServices} from '../../context/ServicesContext';
import {formatInstant} from '../../presentation/formatters';

export const InviteCode = ({invite}: {invite: Invite}): ReactElement => {
  const {t} = useTranslation();
  const {shareText, copyText, reportError} = useServices();
  const [isCopied, setIsCopied] = useState(false);
  const {code} = invite;
  const name = invite.childName;
  return (
    <Card>
      <AppText variant="heading" className="text-center">
        {t('invite.title', {name})}
      </AppText>
      <View className="rounded-card bg-link-tint py-4">
        <AppText
          selectable
          variant="balance"
          color="link"
          className="text-center tracking-widest">
          {code}
        </AppText>
      </View>
      <HintText className="text-center">
        {t('invite.validity', {instant: formatInstant(invite.expiresAt)})}
      </HintText>
      <View className="flex-row gap-2">
        <Button
          variant="secondary"
          className="flex-1"
          icon={isCopied ? 'check' : 'content-copy'}
          label={isCopied ? t('invite.copied') : t('invite.copy')}
          onPress={() => {
            copyText(code);
            setIsCopied(true);
          }}
        />
        <Button
          className="flex-1"
          icon="share-variant"
          label={t('invite.share')}
          onPress={() =>
            shareText(t('invite.shareText', {code})).catch(reportError)
          }
        />
      </View>
      <HintText>{t('invite.steps', {name})}</HintText>
    </Card>
  );
};
