import { DeviceError } from "./DeviceError";

export const noConnection = cause => new DeviceError("offline", "No connection", cause);

/** The server's `{ code, message }` as an error; a proxy in between may answer with a page. */
export const refusedDownload = (status, body) => {
    let reply;
    try {
        reply = JSON.parse(body);
    } catch {
        reply = null;
    }
    const message = reply?.message ?? `The server answered ${status}.`;
    return Object.assign(new DeviceError(reply?.code ?? "downloadFailed", message), { status });
};
