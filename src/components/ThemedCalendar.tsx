import {formatDate} from '@potli/common';
import {useContext, type ReactElement} from 'react';
import {Pressable, View} from 'react-native';
import type {CalendarProps, DateData} from 'react-native-calendars';
import Calendar from 'react-native-calendars/src/calendar';
import {getServerDate} from '../services/api/serverTime';
import {ColorSchemeContext, useColors} from '../theme/theme';
import {requireValue} from '../utils/requireValue';
import {AppText} from './AppText';
import {Icon} from './Icon';

interface DayProps {
  date?: DateData;
  marking?: {selected?: boolean};
  onPress?(date?: DateData): void;
}

/** Replaces the library's cell, which is 32 points and takes today from the phone's clock. */
const FutureDay = ({date, marking, onPress}: DayProps): ReactElement => {
  const {dateString, day} = requireValue(date, 'date');
  const isSelected = marking?.selected === true;
  const isPast = dateString < getServerDate();
  const isToday = dateString === getServerDate();
  const unselectedColor = isToday ? 'link' : 'foreground';
  return (
    <Pressable
      role="button"
      aria-label={formatDate(dateString, 'dddd D MMMM YYYY')}
      aria-selected={isSelected}
      disabled={isPast}
      className={`-my-1.5 h-11 w-full items-center justify-center active:opacity-60 ${isPast ? 'opacity-40' : ''}`}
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
    <Calendar
      // The library reads `theme` only when it mounts.
      key={useContext(ColorSchemeContext)}
      firstDay={1}
      hideExtraDays
      dayComponent={FutureDay}
      renderArrow={direction => (
        <Icon name={`chevron-${direction}`} color="link" />
      )}
      theme={{
        calendarBackground: colors.card,
        monthTextColor: colors.link,
        textMonthFontWeight: 'bold',
        textSectionTitleColor: colors.secondary,
      }}
      {...calendarProps}
    />
  );
};
