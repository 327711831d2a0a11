import {merchantGroupSchema, type MerchantGroup} from '@potli/common';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../components/Button';
import {IconCircle} from '../../components/Icon';
import {SwitchRow} from '../../components/ListRow';
import {Notice} from '../../components/Notice';
import {PickerRow} from '../../components/PickerRow';
import type {IconName} from '../../theme/theme';

const GROUP_ICONS: Record<MerchantGroup, IconName> = {
  games_and_apps: 'gamepad-variant',
  restaurants: 'food',
  cash_machines: 'cash',
};

export const BlockedMerchantsRow = ({
  groups,
  onChange,
}: {
  groups: MerchantGroup[];
  onChange(groups: MerchantGroup[]): void;
}): ReactElement => {
  const {t} = useTranslation();
  return (
    <PickerRow
      icon="store-off"
      label={t('limits.blockedShops')}
      valueText={
        groups.length > 0
          ? t('limits.moreBlocked', {groupCount: groups.length})
          : t('limits.standardBlocks')
      }
      renderPicker={closeSheet => (
        <>
          <Notice icon="shield-check" message={t('limits.alwaysBlocked')} />
          <View>
            {merchantGroupSchema.options.map(group => (
              <SwitchRow
                key={group}
                leading={<IconCircle icon={GROUP_ICONS[group]} />}
                title={t(`limits.block.${group}`)}
                value={groups.includes(group)}
                onChange={isBlocked =>
                  onChange(
                    isBlocked
                      ? [...groups, group]
                      : groups.filter(other => other !== group),
                  )
                }
              />
            ))}
          </View>
          <Button label={t('actions.done')} onPress={closeSheet} />
        </>
      )}
    />
  );
};
