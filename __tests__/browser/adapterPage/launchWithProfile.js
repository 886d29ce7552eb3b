import { chromium } from "playwright-core";
import { launchOptions } from "../../../tools/chromium.js";

/** Chromium with its storage on disk in `profile`, as a user's is. */
export const launchWithProfile = (profile, args = []) =>
    chromium.launchPersistentContext(profile, launchOptions(args));
