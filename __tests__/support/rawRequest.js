import { once } from "node:events";
import http from "node:http";
import { json } from "node:stream/consumers";

/** A request sent exactly as given, with the paths, headers and bodies that fetch would correct. */
export const sendRaw = async (url, { payload, ...options }) => {
    const request = http.request(url, options).end(payload);
    const [response] = await once(request, "response");
    return { status: response.statusCode, body: await json(response) };
};
