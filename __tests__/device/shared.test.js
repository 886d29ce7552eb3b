import { readdirSync, readFileSync } from "node:fs";
import { safeFileName } from "../../src/Device/fileRules.js";
import { guessRegion } from "../../src/Device/region.js";
import { photoSize } from "../../src/Device/photoSize.js";

test.each([
    ["en-US", "Africa/Lagos", "NG"],
    ["en-GB", "Africa/Nairobi", "KE"],
    ["en-US", "Africa/Accra", "GH"],
    ["en-US", "Asia/Calcutta", "IN"],
    ["en-US", "Asia/Dubai", "AE"],
    ["en-GB", "Europe/London", "GB"],
    ["zh-Hant-TW", "UTC", "TW"],
    ["en", "UTC", null],
])("a device set to %s in %s is taken to be in %s", (locale, timeZone, country) => {
    expect(guessRegion({ locale, timeZone })).toEqual({ locale, country, timeZone });
});

test.each([
    ["../../etc/passwd", ".pdf", "etc-passwd.pdf"],
    ["Receipt A1-7.pdf", ".pdf", "Receipt-A1-7.pdf"],
    ["முருகன் 100%?.csv", undefined, "முருகன்-100.csv"],
    ["***", ".png", "file.png"],
    ["x".repeat(300), ".zip", `${"x".repeat(60)}.zip`],
])("%s is made a safe file name", (name, extension, safe) => {
    expect(safeFileName(name, extension)).toBe(safe);
});

test("photos shrink to fit and never grow or vanish", () => {
    expect(photoSize({ width: 4032, height: 3024 })).toEqual({ width: 1024, height: 768 });
    expect(photoSize({ width: 300, height: 200 })).toEqual({ width: 300, height: 200 });
    expect(photoSize({ width: 1, height: 9000 })).toEqual({ width: 1, height: 4096 });
    expect(photoSize({ width: 600, height: 4000 })).toEqual({ width: 343, height: 2290 });
});

const folder = new URL("../../src/Device/", import.meta.url);
const exportsOf = file => {
    const source = readFileSync(new URL(file, folder), "utf8");
    const names = source.matchAll(/^export (?:const (\w+)|default|\{ default, default as (\w+))/gm);
    return [...names]
        .flatMap(([, name, alias]) => (alias ? [alias, "default"] : (name ?? "default")))
        .sort();
};

test.each(readdirSync(folder).filter(file => file.includes(".web.")))(
    "%s exports what its phone twin does",
    file => expect(exportsOf(file)).toEqual(exportsOf(file.replace(".web.", "."))),
);
