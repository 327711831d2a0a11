import {useContext, type ReactElement} from 'react';
import type {CalendarProps} from 'react-native-calendars';
import Calendar from 'react-native-calendars/src/calendar';
import {ColorSchemeContext, useColors} from '../theme/theme';
import {Icon} from './Icon';

/** A month calendar in the app's colours, with weeks that start on Monday. */
export const ThemedCalendar = (calendarProps: CalendarProps): ReactElement => {
  const colors = useColors();
  return (
    <Calendar
      // The library reads `theme` only when it mounts.
      key={useContext(ColorSchemeContext)}
      firstDay={1}
      hideExtraDays
      renderArrow={direction => (
        <Icon name={`chevron-${direction}`} color="link" />
      )}
      theme={{
        calendarBackground: colors.card,
        monthTextColor: colors.link,
        textMonthFontWeight: 'bold',
        textSectionTitleColor: colors.secondary,
        dayTextColor: colors.foreground,
        textDayFontWeight: 'normal',
        // The library's "today" comes from the phone's clock, so it is not highlighted.
        todayTextColor: colors.foreground,
        textDisabledColor: colors.field,
        selectedDayBackgroundColor: colors.primary,
        selectedDayTextColor: colors.inverse,
      }}
      {...calendarProps}
    />
  );
};
