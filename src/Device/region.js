import { getCountryForTimezone } from "countries-and-timezones";

/** The time zone says more about where a shop is: phones the world over are set to en-US. */
export const guessRegion = ({ locale, timeZone }) => {
    const country =
        getCountryForTimezone(timeZone)?.id ?? /-([A-Z]{2})(?:-|$)/.exec(locale)?.[1] ?? null;
    return { locale, country, timeZone };
};

export const deviceRegion = () => guessRegion(new Intl.DateTimeFormat().resolvedOptions());
