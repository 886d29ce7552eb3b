import { chromiumPath } from "./chromium.js";
import { installAndBuild, runTogether } from "./setup.js";

if (!chromiumPath() && process.env.REQUIRE_BROWSER) {
    console.error(
        "Chromium was not found, and REQUIRE_BROWSER forbids skipping the browser tests.",
    );
    process.exit(1);
}
const elsewhere = ["outside", "phone", ...(chromiumPath() ? [] : ["browser"])];

installAndBuild();
// A browser test often waits for its page, which leaves room for one more job beside Jest's workers.
await runTogether([
    `npm run -s jest -- --testPathIgnorePatterns ${elsewhere.map(name => `__tests__/${name}`).join(" ")}`,
    "npm run -s lint && npm run -s jest:phone -- --runInBand && npm run -s simulate",
]);

if (!chromiumPath()) {
    console.log(
        "Skipped: the browser tests (__tests__/browser). Install Chromium, or set CHROMIUM to its path.",
    );
}
