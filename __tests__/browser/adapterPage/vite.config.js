import { fileURLToPath } from "node:url";
import appConfig from "../../../vite.config.js";

export default environment => ({
    ...appConfig(environment),
    root: fileURLToPath(new URL(".", import.meta.url)),
    plugins: [],
});
