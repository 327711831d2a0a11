import {avatarSchema, memberColorSchema} from '@potli/common';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {Avatar} from '../../components/Avatar';
import {Icon} from '../../components/Icon';
import {IconPicker} from '../../components/IconPicker';
import {Sheet} from '../../components/Sheet';
import {FieldGroup} from '../../components/TextField';
import {SubmitButton} from '../../components/WriteButton';
import {useWrite} from '../../hooks/useWrite';
import {familyApi} from '../../services/api/families';
import {useUser} from '../../state/session';
import {useColors} from '../../theme/theme';

export const AppearanceSheet = ({onClose}: {onClose(): void}): ReactElement => {
  const {t} = useTranslation();
  const colors = useColors();
  const user = useUser();
  const write = useWrite();
  const [avatar, setAvatar] = useState(user.avatar);
  const [color, setColor] = useState(user.color ?? 'blue');
  return (
    <Sheet
      title={t('appearance.title')}
      onClose={onClose}
      footer={
        <SubmitButton
          write={write}
          label={t('actions.done')}
          onPress={() =>
            write.sendWrite(familyApi.saveAppearance({avatar, color}), onClose)
          }
        />
      }>
      <View className="items-center">
        <Avatar user={{...user, avatar, color}} size={72} />
      </View>
      <IconPicker
        label={t('savings.icon')}
        icons={avatarSchema.options}
        value={avatar}
        onChange={icon => setAvatar(icon === avatar ? null : icon)}
      />
      <FieldGroup label={t('appearance.color')}>
        <View
          role="radiogroup"
          aria-label={t('appearance.color')}
          className="flex-row justify-between">
          {memberColorSchema.options.map(option => (
            <Pressable
              key={option}
              role="radio"
              aria-label={t(`appearance.colors.${option}`)}
              aria-checked={option === color}
              className="active:opacity-60"
              onPress={() => setColor(option)}>
              <View
                className="h-11 w-11 items-center justify-center rounded-full"
                style={{backgroundColor: colors[`member-${option}`]}}>
                {option === color && <Icon name="check" color="inverse" />}
              </View>
            </Pressable>
          ))}
        </View>
      </FieldGroup>
    </Sheet>
  );
};
