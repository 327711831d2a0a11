import {formatRupees, getIndiaDate, getIndiaTime} from '@potli/common';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {ConfirmWriteSheet} from '../../components/ConfirmSheet';
import {IconCircle} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';
import {Notice} from '../../components/Notice';
import {useDisclosure} from '../../hooks/useDisclosure';
import {joinDetails, joinLines} from '../../presentation/formatters';
import {walletApi} from '../../services/api/wallet';
import {useParentOverview} from '../../state/session';
import {describeCard} from './CardFields';

export const AutoTopupRow = (): ReactElement => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {autoTopup} = useParentOverview();
  return (
    <ListRow
      leading={<IconCircle icon="autorenew" />}
      title={t('autoTopup.title')}
      subtitle={
        autoTopup
          ? joinLines(
              joinDetails(
                formatRupees(autoTopup.amountPaise),
                describeCard(autoTopup),
              ),
              autoTopup.pausedUntil &&
                t('autoTopup.paused', {
                  date: getIndiaDate(autoTopup.pausedUntil),
                }),
            )
          : t('actions.off')
      }
      onPress={() => navigation.navigate('AutoTopupForm')}
    />
  );
};

/** The announced charge, with the button that cancels it. */
export const AutoChargeNotice = (): ReactElement | null => {
  const {t} = useTranslation();
  const {autoTopup} = useParentOverview();
  const {isOpen, openSheet, closeSheet} = useDisclosure();
  return autoTopup?.chargeAt ? (
    <Notice
      icon="autorenew"
      message={t('autoTopup.scheduled', {
        ...autoTopup,
        chargeOn: getIndiaDate(autoTopup.chargeAt),
        chargeTime: getIndiaTime(autoTopup.chargeAt),
      })}>
      <Button
        variant="text"
        isCompact
        className="-my-2"
        label={t('autoTopup.cancel')}
        onPress={openSheet}
      />
      {isOpen && (
        <ConfirmWriteSheet
          title={t('autoTopup.cancelTitle', autoTopup)}
          message={t('autoTopup.cancelMessage')}
          confirmLabel={t('override.cancelConfirm')}
          cancelLabel={t('override.keep')}
          request={walletApi.cancelAutoCharge()}
          onClose={closeSheet}
        />
      )}
    </Notice>
  ) : null;
};
