import { getCalendars, getLocales } from 'expo-localization';

import type { Unit } from '../domain/basics/temperature';
import { createDateStyle } from '../domain/basics/time';
import { firstWeekday } from './firstWeekday';

export const regionalUnit = (): Unit => (getLocales()[0].temperatureUnit === 'fahrenheit' ? 'F' : 'C');

export const regionalDateStyle = () =>
  createDateStyle(getLocales()[0].languageTag, getCalendars()[0].uses24hourClock, firstWeekday());
