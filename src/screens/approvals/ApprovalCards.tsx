import {
  formatRupees,
  type Approval,
  type ChildSummary,
  type PayableApproval,
} from '@potli/common';
import {useNavigation} from '@react-navigation/native';
import type {PropsWithChildren, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Avatar} from '../../components/Avatar';
import {Button} from '../../components/Button';
import {ListRow} from '../../components/ListRow';
import {Notice} from '../../components/Notice';
import {SwipeCard} from '../../components/SwipeList';
import {
  MoneyActionButton,
  WriteButton,
  WriteNotice,
} from '../../components/WriteButton';
import {useMoneyWrite} from '../../hooks/useMoneyWrite';
import {describeMetalOrder} from '../../presentation/descriptions';
import {formatInstant, getFirstName} from '../../presentation/formatters';
import {approvalApi} from '../../services/api/approvals';
import {PaymentLimitNotice} from '../spending/PaymentLimitNotice';
import {AddShortfallButton} from '../wallet/AddShortfallButton';
import {useWalletShortfall} from '../wallet/useWalletShortfall';

interface CardProps<Item> {
  approval: Item;
  child: ChildSummary;
  onReject(): void;
}

interface LayoutProps extends CardProps<Approval>, PropsWithChildren {
  title: string;
  amountPaise?: number;
  primaryButton: ReactElement;
  /** Undefined while the item cannot be approved. */
  onApprove?(): void;
}

const ApprovalLayout = ({
  approval,
  child,
  title,
  amountPaise,
  primaryButton,
  onApprove,
  onReject,
  children,
}: LayoutProps): ReactElement => {
  const {t} = useTranslation();
  return (
    <SwipeCard
      positiveAction={
        onApprove && {label: t('approvals.approve'), onActivate: onApprove}
      }
      negativeAction={{label: t('approvals.reject'), onActivate: onReject}}>
      <ListRow
        leading={<Avatar user={child.user} />}
        title={t(`approvalKinds.${approval.kind}`, {
          name: getFirstName(child.user.name),
        })}
        subtitle={formatInstant(approval.createdAt)}
        trailing={
          amountPaise !== undefined && (
            <AppText variant="heading">{formatRupees(amountPaise)}</AppText>
          )
        }
      />
      <View className="gap-2.5 pb-2.5">
        <AppText isBold>{title}</AppText>
        {children}
        <View className="flex-row gap-2">
          <Button
            variant="danger"
            isCompact
            className="flex-1"
            label={t('approvals.reject')}
            accessibilityLabel={t('approvals.rejectNamed', {title})}
            onPress={onReject}
          />
          {primaryButton}
        </View>
      </View>
    </SwipeCard>
  );
};

export const PayableApprovalCard = (
  props: CardProps<PayableApproval>,
): ReactElement => {
  const {approval, child} = props;
  const {title, amountPaise} = approval;
  const {t} = useTranslation();
  const write = useMoneyWrite('approval', approval.id);
  const shortfallPaise = useWalletShortfall(amountPaise, write);
  const approveItem = (): Promise<void> =>
    write.sendWrite(approvalApi.approveItem(approval), amountPaise);
  const primaryButton =
    shortfallPaise > 0 ? (
      <AddShortfallButton
        isCompact
        className="flex-1"
        shortfallPaise={shortfallPaise}
      />
    ) : (
      <WriteButton
        write={write}
        isCompact
        className="flex-1"
        label={t('approvals.approve')}
        accessibilityLabel={t('approvals.approveNamed', {title})}
        onPress={approveItem}
      />
    );
  return (
    <ApprovalLayout
      {...props}
      title={title}
      amountPaise={amountPaise}
      primaryButton={primaryButton}
      onApprove={
        shortfallPaise > 0 || write.blockReason ? undefined : approveItem
      }>
      {approval.kind === 'money_request' && (
        <PaymentLimitNotice child={child} amountPaise={amountPaise} />
      )}
      {shortfallPaise > 0 ? (
        <Notice tone="warning" message={t('wallet.short', {shortfallPaise})} />
      ) : (
        <WriteNotice write={write} />
      )}
    </ApprovalLayout>
  );
};

/** Approving opens the trade screen, where the parent confirms at a fresh quote. */
export const MetalApprovalCard = (
  props: CardProps<Exclude<Approval, PayableApproval>>,
): ReactElement => {
  const {id, childUserId, metal, side, sizeUnit, size} = props.approval;
  const {t} = useTranslation();
  const navigation = useNavigation();
  const request = {id, metal, side, sizeUnit, size};
  const openTrade = (): void =>
    navigation.navigate('MetalTrade', {childUserId, metal, side, request});
  return (
    <ApprovalLayout
      {...props}
      title={t('approvals.metalOrder', {order: describeMetalOrder(request)})}
      primaryButton={
        <MoneyActionButton
          isCompact
          className="flex-1"
          label={t('approvals.review')}
          onPress={openTrade}
        />
      }
      onApprove={openTrade}
    />
  );
};
