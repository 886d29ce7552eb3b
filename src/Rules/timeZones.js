import moment from "moment-timezone/moment-timezone.js";
import data from "moment-timezone/data/packed/latest.json" with { type: "json" };

// Loading every zone would hold up each start of the app, and a shop is in only one.

let hasAll = false;

/** moment's `tz`, with every zone and country. */
export const allZones = () => {
    if (!hasAll) moment.tz.load(data);
    hasAll = true;
    return moment.tz;
};

const loadZone = name => {
    const link = data.links.find(one => one.endsWith(`|${name}`));
    const start = `${link?.split("|")[0] ?? name}|`;
    const zone = data.zones.find(one => one.startsWith(start));
    if (!zone) return allZones().zone(name);
    moment.tz.add(zone);
    if (link) moment.tz.link(link);
    return moment.tz.zone(name);
};

/** The rules of the zone with this name, in any letter case, or null. */
export const zoneNamed = name => moment.tz.zone(name) ?? loadZone(name);

/** A moment, or the start of a date, on that zone's clock. */
export const inZone = (when, name) => moment.tz(when, zoneNamed(name).name);
