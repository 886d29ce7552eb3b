export const PAPER_SIZES = {
    58: { widthMm: 58, marginMm: 4, fontPt: 8, roll: true },
    80: { widthMm: 80, marginMm: 4, fontPt: 9, roll: true },
    a4: { widthMm: 210, marginMm: 14, fontPt: 10, roll: false },
};

/** Rolls are cut at this length too, which print dialogs accept for any width. */
export const PAGE_HEIGHT_MM = 297;

// The device's own fonts cover the scripts and currency signs that its user types.
const COMMON = `
    * { box-sizing: border-box; margin: 0; }
    body { font-family: system-ui, sans-serif; line-height: 1.35; color: #000; overflow-wrap: anywhere; }
    h1 { font-size: 1.5em; } h2 { font-size: 1.2em; }
    p, dd { white-space: pre-line; } small { display: block; font-size: 0.88em; }
    dl, table, footer, .mark { margin-top: 0.9em; }
    dl, tr { break-inside: avoid; }
    dl div, .pair { display: flex; justify-content: space-between; gap: 1em; }
    dt { flex-shrink: 0; max-width: 60%; }
    dd, .figure { text-align: right; }
    .figure, .totals dd { white-space: nowrap; font-variant-numeric: tabular-nums; }
    .strong { font-weight: bold; font-size: 1.12em; }
    .mark { border: 2px solid; padding: 0.3em; text-align: center; font-weight: bold; }
    table { width: 100%; border-collapse: collapse; }
    th { text-align: left; } td { vertical-align: top; }
    footer { text-align: center; }`;

const ROLL = `
    header { text-align: center; } h2 { margin-top: 0.5em; }
    table, .totals { border-top: 1px dashed; padding-top: 0.4em; }
    td { padding-top: 0.4em; }`;

const SHEET = `
    header { display: flex; justify-content: space-between; gap: 2em; padding-bottom: 0.9em; border-bottom: 2px solid #1565C0; }
    h2 { color: #1565C0; font-size: 1.5em; flex-shrink: 0; }
    .facts div { justify-content: flex-start; } .facts dt { width: 9rem; color: #555; } .facts dd { text-align: left; }
    th, td { padding: 0.35em 0.5em; border-bottom: 1px solid #DDD; }
    th { border-bottom-color: #000; white-space: nowrap; } .tight { white-space: nowrap; }
    .totals { width: 50%; margin-left: auto; padding-right: 0.5em; }`;

export const stylesFor = ({ widthMm, marginMm, fontPt, roll }) => `
    @page { size: ${widthMm}mm ${PAGE_HEIGHT_MM}mm; margin: ${marginMm}mm;
        ${roll ? "" : "@bottom-right { content: counter(page) ' / ' counter(pages); font: 8pt sans-serif; }"} }
    html { font-size: ${fontPt}pt; } ${COMMON} ${roll ? ROLL : SHEET}`;
