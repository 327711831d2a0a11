import type {ItemOutcome} from '@potli/common';
import type {PropsWithChildren, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {IconButton} from '../../components/Button';
import {ListRow} from '../../components/ListRow';
import {OutcomeLabel} from '../../components/OutcomeLabel';
import {StableHeight} from '../../components/StableHeight';
import {SwipeCard} from '../../components/SwipeList';

export interface ApprovalRowProps {
  /** Set once the item has been handled, on this phone or another. */
  outcome: ItemOutcome | undefined;
  onReject(): void;
}

interface Props extends ApprovalRowProps, PropsWithChildren {
  title: string;
  subtitle?: string;
  approveButton: ReactElement | null;
  /** Undefined while the item cannot be approved. */
  onApprove?(): void;
}

/** The layout that every kind of approval shares. `children` are its notices. */
export const ApprovalRow = ({
  title,
  subtitle,
  outcome,
  approveButton,
  onApprove,
  onReject,
  children,
}: Props): ReactElement => {
  const {t} = useTranslation();
  const buttons = (
    <View className="flex-row items-center gap-1">
      <IconButton
        icon="close"
        color="negative"
        label={t('approvals.rejectNamed', {title})}
        onPress={onReject}
      />
      {approveButton}
    </View>
  );
  const swipeActions = {
    positiveAction: onApprove && {
      label: t('approvals.approve'),
      onActivate: onApprove,
    },
    negativeAction: {label: t('approvals.reject'), onActivate: onReject},
  };

  return (
    <SwipeCard {...(!outcome && swipeActions)}>
      <StableHeight>
        {/* Where the buttons would squeeze the text, they wrap below it. */}
        <View className="flex-row flex-wrap items-center justify-end gap-x-2">
          <View className="min-w-36 flex-1">
            <ListRow title={title} subtitle={subtitle} />
          </View>
          <View className="py-1.5">
            {outcome ? <OutcomeLabel {...outcome} /> : buttons}
          </View>
        </View>
        {children}
      </StableHeight>
    </SwipeCard>
  );
};
