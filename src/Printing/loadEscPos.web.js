/** Only a shop that has a receipt printer runs the encoder. */
export const loadEscPos = () => import("./escPos");
