import { chromiumPath } from "./chromium.js";
import { installAndBuild, run, runTogether } from "./setup.js";

installAndBuild();
await runTogether(["npm run -s lint", "npm run -s jest:phone", "npm run -s simulate"]);
run(
    "npm run -s jest -- --testPathIgnorePatterns __tests__/browser __tests__/outside __tests__/phone",
);

if (chromiumPath()) {
    run("npm run -s jest -- __tests__/browser");
} else if (process.env.REQUIRE_BROWSER) {
    console.error(
        "Chromium was not found, and REQUIRE_BROWSER forbids skipping the browser tests.",
    );
    process.exit(1);
} else {
    console.log(
        "Skipped: the browser tests (__tests__/browser). Install Chromium, or set CHROMIUM to its path.",
    );
}
