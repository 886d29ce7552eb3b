/** Rises whenever a kind of record, a field or a sync route changes. */
export const PROTOCOL = 3;

export const PROTOCOL_HEADER = "x-protocol";

/** What a request carries to name the protocol that its app speaks. */
export const PROTOCOL_HEADERS = { [PROTOCOL_HEADER]: String(PROTOCOL) };
