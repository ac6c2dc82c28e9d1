import { isCurrencyCode, listCurrencies } from '@bluebell/functions/domain/money/currency';
import { isCountryCode } from '@bluebell/functions/domain/phone';
import { joinCaption, normalizeSearchText } from '@bluebell/functions/domain/text';
import { getAllCountries, getAllTimezones } from 'countries-and-timezones';
import currencyByCountry from 'country-to-currency';
import { getCalendars, getLocales } from 'expo-localization';
import { sortBy } from 'remeda';

const GEOGRAPHIC_ZONE_NAME = /^(Africa|America|Asia|Atlantic|Australia|Europe|Indian|Pacific)\//;

const countriesByCode = getAllCountries();
// Links such as Europe/Oslo count as deprecated, but devices report them and people search for them.
const timezonesByName = getAllTimezones({ deprecated: true });
const geographicZones = Object.values(timezonesByName).filter(({ name }) => GEOGRAPHIC_ZONE_NAME.test(name));

const sortByLabel = (options) => sortBy(options, (option) => normalizeSearchText(option.label));

function toTimezoneOption({ name, countries, utcOffsetStr }) {
  const city = name.split('/').at(-1).replaceAll('_', ' ');
  const caption = joinCaption(countriesByCode[countries[0]]?.name, name);
  return { value: name, label: `${city} (UTC${utcOffsetStr})`, caption };
}

const timezoneOptions = sortByLabel(geographicZones.map(toTimezoneOption));

export const COUNTRY_OPTIONS = sortByLabel(
  Object.values(countriesByCode)
    .filter(({ id }) => isCountryCode(id))
    .map(({ id, name }) => ({ value: id, label: name })),
);

export const CURRENCY_OPTIONS = listCurrencies().map(({ code, name }) => ({
  value: code,
  label: joinCaption(code, name),
}));

/** Includes `selectedTimezone` even when it names no city, as with UTC. */
export function listTimezoneOptions(selectedTimezone) {
  const isListed = !selectedTimezone || timezoneOptions.some(({ value }) => value === selectedTimezone);
  return isListed ? timezoneOptions : [{ value: selectedTimezone, label: selectedTimezone }, ...timezoneOptions];
}

function getCountryCurrency(country) {
  return isCurrencyCode(currencyByCountry[country]) ? currencyByCountry[country] : null;
}

/** Returns `{ country, currency, timezone }`. The time zone is null if the country has several and none is current. */
export function getCountryRegion(country, currentTimezone) {
  const zones = geographicZones.filter(({ countries }) => countries[0] === country);
  const distinctZones = zones.filter(({ aliasOf }) => !zones.some(({ name }) => name === aliasOf));
  const onlyZone = distinctZones.length === 1 ? distinctZones[0] : null;
  const zone = zones.find(({ name }) => name === currentTimezone) ?? onlyZone;
  return { country, currency: getCountryCurrency(country), timezone: zone?.name ?? null };
}

/** Where they disagree the time zone decides the country, because many devices keep an English (US) locale. */
export function getDeviceRegion() {
  const [{ timeZone: timezone }] = getCalendars();
  const [{ regionCode }] = getLocales();
  const zoneCountries = timezonesByName[timezone]?.countries ?? [];
  const country = zoneCountries.includes(regionCode) ? regionCode : (zoneCountries[0] ?? regionCode);
  return { country, currency: getCountryCurrency(country), timezone };
}
