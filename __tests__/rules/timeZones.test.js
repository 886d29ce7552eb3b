import { execFileSync } from "node:child_process";
import moment from "moment-timezone";

const AT = Date.UTC(2027, 6, 1, 12);

/** In a process of its own, where no other test or tool has loaded the zones. */
const inFreshApp = expression => {
    const code = `import moment from "moment";
        import { allZones, inZone, zoneNamed } from "./src/Rules/timeZones.js";
        console.log(JSON.stringify(${expression}))`;
    return JSON.parse(execFileSync(process.execPath, ["--input-type=module", "-e", code]));
};

test("every zone and alias, loaded by itself, tells the library's time", () => {
    const names = moment.tz.names();
    const times = inFreshApp(`[
        ${JSON.stringify(names)}.map(name => inZone(${AT}, name).format()),
        moment.tz.countries(),
    ]`);
    expect(times).toEqual([names.map(name => moment.tz(AT, name).format()), []]);
});

test("a name in another letter case is found, an unknown one is not, and the pickers get all", () => {
    expect(inFreshApp(`inZone(${AT}, "asia/kolkata").format("HH:mm")`)).toBe("17:30");
    expect(inFreshApp(`["Mars/Olympus", "", "Africa/Abidjan|LMT GMT"].map(zoneNamed)`)).toEqual([
        null,
        null,
        null,
    ]);
    expect(inFreshApp(`[zoneNamed("Africa/Accra").name, allZones().names()]`)).toEqual([
        "Africa/Accra",
        moment.tz.names(),
    ]);
});
