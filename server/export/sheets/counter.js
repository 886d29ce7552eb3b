import { NAMED } from "../columns.js";

export default () => ({ staff: { source: "staff", columns: NAMED } });
