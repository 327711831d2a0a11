import {localeSchema, type Locale} from '@potli/common';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useLocale, useSetUnsentLocale} from '../state/locale';
import {SegmentedControl} from './ChoiceControls';

export const LanguagePicker = (): ReactElement => {
  const {t} = useTranslation();
  return (
    <SegmentedControl<Locale>
      label={t('settings.language')}
      choices={localeSchema.options.map(value => ({
        value,
        label: t('language.name', {lng: value}),
      }))}
      value={useLocale()}
      onChange={useSetUnsentLocale()}
    />
  );
};
