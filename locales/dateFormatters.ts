import { parseMonthKey } from '@/utils/monthKeys';
import { joinDetails } from '@/utils/text';
import type { LanguageTag } from './languages';
import type { FormatMessage } from './messages.types';
import { createNumberFormat } from './numberFormat';

/** Month names and patterns come from the catalogue, because Hermes on iOS may format in a non-Gregorian calendar. */
export function createDateFormatters(languageTag: LanguageTag, uses24HourClock: boolean, formatMessage: FormatMessage) {
  const plainNumber = createNumberFormat(languageTag, { useGrouping: false });
  const paddedNumber = createNumberFormat(languageTag, { minimumIntegerDigits: 2 });

  function formatDate(date: Date): string {
    return formatMessage('dates.date', {
      day: date.getDate(),
      month: formatMessage(`dates.shortMonthNames.${date.getMonth()}`),
      year: plainNumber.format(date.getFullYear()),
    });
  }

  function formatTime(date: Date): string {
    const hour = date.getHours();
    const minute = paddedNumber.format(date.getMinutes());
    if (uses24HourClock) return formatMessage('dates.time24', { hour: paddedNumber.format(hour), minute });
    const period = formatMessage(hour < 12 ? 'dates.am' : 'dates.pm');
    return formatMessage('dates.time12', { hour: hour % 12 || 12, minute, period });
  }

  return {
    formatYear(year: number | null): string {
      if (year === null) return formatMessage('dates.undated');
      return formatMessage('dates.year', { year: plainNumber.format(year) });
    },

    formatMonth(monthKey: string): string {
      const month = parseMonthKey(monthKey);
      if (!month) return formatMessage('dates.undated');
      return formatMessage('dates.monthAndYear', {
        month: formatMessage(`dates.monthNames.${month.monthIndex}`),
        year: plainNumber.format(month.year),
      });
    },

    formatDateTime(time: number | null): string {
      if (time === null) return formatMessage('dates.undated');
      const date = new Date(time);
      return joinDetails(formatDate(date), formatTime(date));
    },

    /** Formats as "m:ss", or "h:mm:ss" from one hour. An invalid `durationSec` reads as 0. */
    formatDuration(durationSec: number): string {
      const totalSeconds = Number.isFinite(durationSec) ? Math.max(0, Math.round(durationSec)) : 0;
      const hours = Math.floor(totalSeconds / 3600);
      const minutes = Math.floor(totalSeconds / 60) % 60;
      const seconds = paddedNumber.format(totalSeconds % 60);
      if (hours === 0) return `${plainNumber.format(minutes)}:${seconds}`;
      return `${plainNumber.format(hours)}:${paddedNumber.format(minutes)}:${seconds}`;
    },
  };
}
