import { execSync } from "node:child_process";
import { chromium } from "playwright-core";

/** Chromium with its storage on disk in `profile`, as a user's is. */
export const launchWithProfile = (profile, args = []) =>
    chromium.launchPersistentContext(profile, {
        executablePath:
            process.env.CHROMIUM ?? execSync("command -v chromium", { encoding: "utf8" }).trim(),
        args,
    });
