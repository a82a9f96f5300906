import { MONDAY } from '../domain/basics/time';

type WeekLocale = Intl.Locale & { getWeekInfo?(): { firstDay: number } };

/** Sunday is 0, which a browser counts as 7. expo-localization reads a property that browsers have dropped. */
export function firstWeekday(): number {
  const locale: WeekLocale = new Intl.Locale(navigator.language);
  return (locale.getWeekInfo?.().firstDay ?? MONDAY) % 7;
}
