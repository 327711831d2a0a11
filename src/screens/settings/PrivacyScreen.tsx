import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/AppText';
import {SectionCard} from '../../components/Card';
import {Screen} from '../../components/Screen';
import {useQuery} from '../../hooks/useQuery';
import {feedbackApi} from '../../services/api/feedback';

const SECTIONS = ['stored', 'purpose', 'access', 'deletion'] as const;

const PrivacyScreen = (): ReactElement => {
  const {t} = useTranslation();
  const {data} = useQuery(feedbackApi.getPrivacyContact());

  return (
    <Screen>
      {SECTIONS.map(section => (
        <SectionCard key={section} title={t(`privacy.${section}.title`)}>
          <AppText>{t(`privacy.${section}.text`)}</AppText>
        </SectionCard>
      ))}
      <SectionCard title={t('privacy.complaints.title')}>
        {Boolean(data?.grievanceContact) && (
          <AppText selectable>{data?.grievanceContact}</AppText>
        )}
        <AppText>{t('privacy.complaints.text')}</AppText>
      </SectionCard>
    </Screen>
  );
};

export default PrivacyScreen;
