export const region = {
  languageTag: 'en-GB',
  regionCode: 'GB',
  temperatureUnit: 'celsius',
  uses24hourClock: true,
};

export const getLocales = () => [region];
export const getCalendars = () => [region];
