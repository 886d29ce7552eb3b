import moment from "moment-timezone";

/**
 * The time zone says more about where a shop is than the language does: phones the world over
 * are set to en-US. The locale's region only chooses between countries that share a zone.
 */
export const guessRegion = ({ locale, timeZone }) => {
    const localeCountry = /-([A-Z]{2})(?:-|$)/.exec(locale)?.[1] ?? null;
    const zoneCountries = moment.tz.zone(timeZone)?.countries() ?? [];
    const useLocale = zoneCountries.length === 0 || zoneCountries.includes(localeCountry);
    return { locale, country: useLocale ? localeCountry : zoneCountries[0], timeZone };
};
