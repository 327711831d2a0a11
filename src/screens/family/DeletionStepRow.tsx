import type {ChildSummary, DeletionStep} from '@potli/common';
import {StackActions, useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {IconCircle} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';
import type {Destination} from '../../routes/types';
import {useChildren} from '../../state/session';

/** Returns the screen that resolves `step`, or null if it only needs waiting. Without `childUserId`, the step is the parent's. */
function getStepDestination(
  {reason, subjectId}: DeletionStep,
  childUserId: string | undefined,
  children: ChildSummary[],
): Destination | null {
  const child = children.find(({user}) => user.id === subjectId)?.user;
  switch (reason) {
    case 'member_holds_gold':
      return {
        name: 'MetalTrade',
        params: {childUserId, metal: 'gold', side: 'sell'},
      };
    case 'member_holds_silver':
      return {
        name: 'MetalTrade',
        params: {childUserId, metal: 'silver', side: 'sell'},
      };
    case 'child_has_savings':
      return childUserId && subjectId
        ? {
            name: 'JarMove',
            params: {childUserId, jarId: subjectId, direction: 'withdrawal'},
          }
        : null;
    case 'child_has_balance':
      return childUserId
        ? {name: 'ReturnTransfer', params: {childUserId}}
        : null;
    case 'child_has_submitted_tasks':
      return {name: 'PendingApprovals'};
    case 'family_has_children':
      return child
        ? {
            name: 'DeleteAccount',
            params: {child: {id: child.id, name: child.displayName}},
          }
        : null;
    case 'wallet_has_balance':
      return {name: 'Withdraw'};
    case 'payment_outstanding':
      return {name: 'AddMoney'};
    case 'withdrawal_pending':
      return {name: 'Wallet'};
    default:
      return null;
  }
}

export const DeletionStepRow = ({
  step,
  childUserId,
}: {
  step: DeletionStep;
  childUserId: string | undefined;
}): ReactElement => {
  const navigation = useNavigation();
  const destination = getStepDestination(step, childUserId, useChildren());
  return (
    <ListRow
      leading={
        <IconCircle
          icon={step.reason.endsWith('_pending') ? 'timer-sand' : 'arrow-right'}
          color="warning"
        />
      }
      title={step.message}
      onPress={
        destination
          ? () =>
              navigation.dispatch(
                StackActions.push(destination.name, destination.params),
              )
          : undefined
      }
    />
  );
};
