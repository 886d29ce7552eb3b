import { mkdir, readdir, rm } from "node:fs/promises";
import path from "node:path";
import { utcDayOf } from "../../src/Rules/dates.js";
import { DAY } from "../durations.js";
import { writeBackup } from "./backup.js";

/** A deleted business is purged within two days, so no backup holds it on the thirtieth. */
const KEEP_DAYS = 27;
const KEEP_ALL_DAYS = 7;

/** Also matches what a backup that was cut short leaves behind. */
const DAILY_FILE = /^daily-(\d{4}-\d\d-\d\d)\.backup/;

/** Past the last week, only Sundays' backups stay. */
const isOutdated = (day, today) => {
    const age = (Date.parse(today) - Date.parse(day)) / DAY;
    return age >= KEEP_DAYS || (age >= KEEP_ALL_DAYS && new Date(day).getUTCDay() !== 0);
};

/** Prunes the daily backups, and writes and checks today's if there is none yet. Returns its name if so. */
export const backUpDaily = async ({ vault, clock }, settings) => {
    const today = utcDayOf(clock());
    const inFolder = name => path.join(settings.backupDir, name);
    await mkdir(settings.backupDir, { recursive: true, mode: 0o700 });
    const names = await readdir(settings.backupDir);
    for (const name of names) {
        const day = DAILY_FILE.exec(name)?.[1];
        if (day && isOutdated(day, today)) await rm(inFolder(name), { force: true });
    }
    const name = `daily-${today}.backup`;
    if (names.includes(name)) return null;
    await writeBackup(vault, settings, inFolder(name));
    return name;
};
