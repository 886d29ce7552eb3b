import { installAndBuild } from "./setup.js";

installAndBuild();
await import("../bin/shop-pos.js");
