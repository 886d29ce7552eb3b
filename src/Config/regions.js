import { countries } from "countries-list";
import { CURRENCIES, currencyOfCountry } from "../Rules/currencies.js";
import { allZones } from "../Rules/timeZones.js";

// Options for a SelectField.

// On Hermes, localeCompare would make a new collator for every comparison.
const collator = new Intl.Collator("en");

export const countryOptions = Object.entries(countries)
    .map(([value, { name }]) => ({ value, label: name }))
    .sort((a, b) => collator.compare(a.label, b.label));

const MOST_COUNTRIES_NAMED = 3;

export const currencyOptions = CURRENCIES.map(value => {
    const users = countryOptions
        .filter(country => currencyOfCountry(country.value) === value)
        .map(country => country.label);
    return {
        value,
        label: value,
        hint: users.length > MOST_COUNTRIES_NAMED ? "" : users.join(", "),
        keywords: users.join(" "),
    };
});

export const timeZonesOf = country => (country && allZones().zonesForCountry(country)) || [];

/** The country's own zones come first. */
export const timeZoneOptions = country =>
    [...new Set([...timeZonesOf(country), ...allZones().names()])].map(value => ({
        value,
        label: value.replaceAll("_", " "),
    }));
