import { writeMeta } from "../meta.js";

// Slips, goods that keep no stock and voids of oversold goods fold differently from here on.
export default [tx => writeMeta(tx, { cachesStale: true })];
