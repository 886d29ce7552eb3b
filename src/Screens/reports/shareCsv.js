import { shareFile } from "../../Device/share";

/** The period comes before the place, because a long name is cut short at its end. */
export const shareCsv = ({ title, from, to, place, text }) =>
    shareFile({
        name: `${[title, from, to, place].filter(Boolean).join(" ")}.csv`,
        text,
        mimeType: "text/csv",
    });
