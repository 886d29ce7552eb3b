import { installAndBuild } from "./setup.js";

installAndBuild();
await import("../server/cli.js");
