import type {Invite} from '@potli/common';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText, HintText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {useServices} from '../../context/ServicesContext';
import {formatInstant} from '../../presentation/formatters';

interface Props {
  invite: Pick<Invite, 'code' | 'expiresAt'>;
  title: string;
  shareMessage: string;
  instructions: string;
}

export const InviteCode = ({
  invite,
  title,
  shareMessage,
  instructions,
}: Props): ReactElement => {
  const {t} = useTranslation();
  const {shareText, copyText, reportError} = useServices();
  const [isCopied, setIsCopied] = useState(false);
  const {code} = invite;
  return (
    <Card>
      <AppText variant="heading" className="text-center">
        {title}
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
          onPress={() => shareText(shareMessage).catch(reportError)}
        />
      </View>
      <HintText>{instructions}</HintText>
    </Card>
  );
};
