import { readFileSync } from "node:fs";
import moment from "moment-timezone/moment-timezone-utils.js";

const YEARS = [1970, 2070];

/** A Vite plugin that keeps a century of clock changes. The library lists them up to the year 2499. */
export const smallTimeZones = () => ({
    name: "small-time-zones",
    enforce: "pre",
    load: {
        filter: { id: /moment-timezone\/data\/packed\/latest\.json$/ },
        handler(id) {
            const { filterYears, pack, unpack } = moment.tz;
            const data = JSON.parse(readFileSync(id));
            const zones = data.zones.map(zone => pack(filterYears(unpack(zone), ...YEARS)));
            return JSON.stringify({ ...data, zones });
        },
    },
});
