import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/AppText';
import {QueryPlaceholder} from '../../components/QueryPlaceholder';
import {Sheet} from '../../components/Sheet';
import {useQuery} from '../../hooks/useQuery';
import {feedbackApi} from '../../services/api/feedback';

export const LostNumberSheet = ({onClose}: {onClose(): void}): ReactElement => {
  const {t} = useTranslation();
  const result = useQuery(feedbackApi.getPrivacyContact());
  const contact = result.data?.grievanceContact;
  return (
    <Sheet title={t('phoneChange.lost')} onClose={onClose}>
      <AppText>{t('lostNumber.child')}</AppText>
      {result.data ? (
        <AppText selectable>
          {contact
            ? t('lostNumber.contact', {contact})
            : t('lostNumber.noContact')}
        </AppText>
      ) : (
        <QueryPlaceholder result={result} />
      )}
    </Sheet>
  );
};
