import {getCalendarNames, localeSchema} from '@potli/common';
import {createContext, useContext, type ReactElement} from 'react';
import {Pressable, StyleSheet, View} from 'react-native';
import {
  Calendar,
  LocaleConfig,
  type CalendarProps,
  type DateData,
} from 'react-native-calendars';
import {i18n} from '../i18n/i18n';
import {formatDate} from '../presentation/formatters';
import {getServerDate} from '../services/api/serverTime';
import {ColorSchemeContext, useColors} from '../theme/theme';
import {requireValue} from '../utils/requireValue';
import {AppText} from './AppText';
import {Icon} from './Icon';

// It extends into its card's padding, so that a day is 44 points wide on a narrow phone.
const styles = StyleSheet.create({
  calendar: {paddingLeft: 0, paddingRight: 0, marginHorizontal: -16},
});

for (const locale of localeSchema.options) {
  const names = getCalendarNames(locale);
  LocaleConfig.locales[locale] = {
    monthNames: names.months,
    monthNamesShort: names.monthsShort,
    dayNames: names.weekdays,
    dayNamesShort: names.weekdaysShort,
  };
}
i18n.on('languageChanged', locale => (LocaleConfig.defaultLocale = locale));

interface DayProps {
  date?: DateData;
  marking?: {selected?: boolean};
  onPress?(date?: DateData): void;
}

const RangeContext = createContext<Pick<CalendarProps, 'minDate' | 'maxDate'>>(
  {},
);

/** Replaces the library's cell, which is 32 points and takes today from the phone's clock. */
const SelectableDay = ({date, marking, onPress}: DayProps): ReactElement => {
  const {dateString, day} = requireValue(date, 'date');
  const isSelected = marking?.selected === true;
  const {minDate = getServerDate(), maxDate} = useContext(RangeContext);
  const isDisabled =
    dateString < minDate || (maxDate !== undefined && dateString > maxDate);
  const isToday = dateString === getServerDate();
  const unselectedColor = isToday ? 'link' : 'foreground';
  return (
    <Pressable
      role="button"
      aria-label={formatDate(dateString, 'dddd D MMMM YYYY')}
      aria-selected={isSelected}
      disabled={isDisabled}
      className={`-my-1.5 h-11 w-full items-center justify-center active:opacity-60 ${isDisabled ? 'opacity-40' : ''}`}
      onPress={() => onPress?.(date)}>
      <View
        className={`h-9 w-9 items-center justify-center rounded-full ${isSelected ? 'bg-primary' : 'bg-card'}`}>
        <AppText
          color={isSelected ? 'inverse' : unselectedColor}
          isBold={isToday || isSelected}
          maxFontSizeMultiplier={1.3}>
          {day}
        </AppText>
      </View>
    </Pressable>
  );
};

/** A month calendar in the app's colours, with weeks that start on Monday. By default, past days are disabled. */
export const ThemedCalendar = (calendarProps: CalendarProps): ReactElement => {
  const colors = useColors();
  return (
    <RangeContext value={calendarProps}>
      <Calendar
        style={styles.calendar}
        // The library reads `theme` only when it mounts.
        key={useContext(ColorSchemeContext)}
        firstDay={1}
        hideExtraDays
        dayComponent={SelectableDay}
        renderArrow={direction => (
          <Icon name={`chevron-${direction}`} color="link" />
        )}
        theme={{
          calendarBackground: 'transparent',
          monthTextColor: colors.link,
          textMonthFontWeight: 'bold',
          textSectionTitleColor: colors.secondary,
        }}
        {...calendarProps}
      />
    </RangeContext>
  );
};
