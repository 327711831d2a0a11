import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import type english from '../i18n/en.json';
import type {IconName} from '../theme/theme';
import {Icon} from './Icon';
import {FieldGroup} from './TextField';

interface Props<Name> {
  label: string;
  icons: Name[];
  value: Name | null;
  onChange(icon: Name): void;
}

export const IconPicker = <Name extends IconName & keyof typeof english.icons>({
  label,
  icons,
  value,
  onChange,
}: Props<Name>): ReactElement => {
  const {t} = useTranslation();
  const getLabel = (icon: keyof typeof english.icons): string =>
    t(`icons.${icon}`);
  return (
    <FieldGroup label={label}>
      <View
        role="radiogroup"
        aria-label={label}
        className="flex-row flex-wrap gap-y-2">
        {icons.map(icon => (
          <Pressable
            key={icon}
            role="radio"
            aria-label={getLabel(icon)}
            aria-checked={icon === value}
            className="w-1/5 items-center active:opacity-60"
            onPress={() => onChange(icon)}>
            <View
              className={`h-12 w-12 items-center justify-center rounded-full ${icon === value ? 'bg-accent' : 'bg-page'}`}>
              <Icon
                name={icon}
                color={icon === value ? 'accent-foreground' : 'secondary'}
              />
            </View>
          </Pressable>
        ))}
      </View>
    </FieldGroup>
  );
};
