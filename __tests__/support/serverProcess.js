import { spawn } from "node:child_process";
import { once } from "node:events";
import { fileURLToPath } from "node:url";
import { callServer } from "./server.js";

const CLI = fileURLToPath(new URL("../../bin/shop-pos.js", import.meta.url));

/** Runs the real command with only the given settings. `ended` gives its code and output. */
export const runCommand = (args, env = {}) => {
    const child = spawn(process.execPath, [CLI, ...args], { env: { PORT: "0", ...env } });
    const output = { stdout: "", stderr: "" };
    for (const name of Object.keys(output)) child[name].on("data", text => (output[name] += text));
    const ended = once(child, "close").then(([code]) => ({ code, ...output }));
    return { child, output, ended };
};

/** A server in a process of its own. `close(signal)` resolves to its exit code and output. */
export const startServerProcess = async (env, args = []) => {
    const { child, output, ended } = runCommand(["serve", ...args], env);
    const printed = async pattern => {
        while (!pattern.test(output.stdout)) {
            const { code } = await Promise.race([once(child.stdout, "data"), ended]);
            if (code !== undefined) throw new Error(`The server ended: ${output.stderr}`);
        }
        return pattern.exec(output.stdout)[1];
    };
    const url = await printed(/running at (\S+)\n/);
    return {
        url,
        printed,
        call: (...request) => callServer(url, ...request),
        close: (signal = "SIGTERM") => {
            child.kill(signal);
            return ended;
        },
    };
};
