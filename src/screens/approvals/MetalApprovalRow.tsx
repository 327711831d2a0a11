import type {Approval} from '@potli/common';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {MoneyActionButton} from '../../components/WriteButton';
import {describeMetalOrder} from '../../presentation/metalText';
import {ApprovalRow, type ApprovalRowProps} from './ApprovalRow';

/** Approving opens the trade screen, where the parent confirms at a fresh quote. */
export const MetalApprovalRow = ({
  approval,
  ...rowProps
}: ApprovalRowProps & {
  approval: Extract<Approval, {kind: 'metal_request'}>;
}): ReactElement => {
  const {id, childUserId, metal, side, sizeUnit, size} = approval;
  const {t} = useTranslation();
  const navigation = useNavigation();
  const request = {id, metal, side, sizeUnit, size};
  const openTrade = (): void =>
    navigation.navigate('MetalTrade', {childUserId, metal, side, request});

  return (
    <ApprovalRow
      {...rowProps}
      title={describeMetalOrder('pending', request)}
      approveButton={
        <MoneyActionButton
          isCompact
          label={t('approvals.review')}
          onPress={openTrade}
        />
      }
      onApprove={openTrade}
    />
  );
};
