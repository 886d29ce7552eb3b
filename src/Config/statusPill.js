import i18next from "./i18n.js";

const HUES = { paid: "green", partPaid: "orange", unpaid: "orange", overdue: "red", voided: "red" };

/** How far a sale or a delivery is paid, as a Pill's props. Nothing while that is not known. */
export const statusPill = ({ kind, status }) =>
    status && {
        hue: HUES[status],
        text: i18next.t(
            `billStatus.${status === "voided" && kind !== "sale" ? "reversed" : status}`,
        ),
    };
