import { chromiumPath } from "./chromium.js";
import { installAndBuild, run } from "./setup.js";

installAndBuild();
run("npm run -s lint");
run(
    "npm run -s jest -- --testPathIgnorePatterns __tests__/browser __tests__/outside __tests__/phone",
);
run("npm run -s jest:phone");
run("npm run -s simulate");

if (chromiumPath()) {
    run("npm run -s jest -- --maxWorkers=2 __tests__/browser");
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
