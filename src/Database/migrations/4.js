import { OUTDATE_CACHES } from "./tables.js";

// Slips, goods that keep no stock and voids of oversold goods fold differently from here on.
export default [OUTDATE_CACHES];
