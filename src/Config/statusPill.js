import i18next from "./i18n.js";

const HUES = { paid: "green", partPaid: "orange", unpaid: "orange", overdue: "red", voided: "red" };

const wordsFor = ({ kind, status }) => {
    if (status === "writtenOff") return "contacts:writtenOff";
    return `billStatus.${status === "voided" && kind !== "sale" ? "reversed" : status}`;
};

/** How far a sale or a delivery is paid, as a Pill's props. Nothing while that is not known. */
export const statusPill = doc =>
    doc.status && { hue: HUES[doc.status] ?? "grey", text: i18next.t(wordsFor(doc)) };
