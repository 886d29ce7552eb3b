/** `columns` is how many letters of a roll's typewriter face fit between its margins. */
export const PAPER_SIZES = {
    58: { widthMm: 58, marginMm: 4, fontPt: 7.5, columns: 31, roll: true },
    80: { widthMm: 80, marginMm: 4, fontPt: 8.5, columns: 39, roll: true },
    a4: { widthMm: 210, heightMm: 297, marginMm: 14, fontPt: 10, roll: false },
};

export const LINE_HEIGHT = 1.35;
/** How much larger a roll's large rows are. */
export const LARGE = 1.5;
/** The size of the text in a picture for a receipt printer, which has eight dots to a millimetre. */
export const PICTURE_FONT_DOTS = 24;

// The device's own fonts cover the scripts and currency signs that its user types.
const COMMON = `
    * { box-sizing: border-box; margin: 0; }
    body { line-height: ${LINE_HEIGHT}; color: #000; overflow-wrap: anywhere; }
    bdi { white-space: pre-line; }
    .strong { font-weight: bold; }`;

const ROLL = `
    body { font-family: Menlo, monospace; }
    .centre { text-align: center; } .large { font-size: ${LARGE}em; }
    .pair { display: flex; flex-wrap: wrap; column-gap: 1ch; }
    .pair bdi + bdi { margin-left: auto; text-align: right; }
    .rule { height: ${LINE_HEIGHT / 2}em; margin-bottom: ${LINE_HEIGHT / 2}em; border-bottom: 1px dashed; }`;

const SHEET = `
    body { font-family: system-ui, sans-serif; }
    header { display: flex; justify-content: space-between; gap: 2em; padding-bottom: 0.9em; border-bottom: 2px solid #1565C0; }
    h1, h2 { font-size: 1.5em; } h2 { color: #1565C0; flex-shrink: 0; } h3 { font-size: 1em; break-after: avoid; }
    dl, table, footer, .mark { margin-top: 0.9em; } section { margin-top: 1.4em; } h3 + * { margin-top: 0.2em; }
    dl, tr { break-inside: avoid; }
    dl div { display: flex; justify-content: space-between; gap: 1em; }
    dt { flex-shrink: 0; max-width: 60%; }
    dd, .figure { text-align: right; }
    .figure, .totals dd { font-variant-numeric: tabular-nums; }
    th, .figure bdi, .tight bdi, .totals bdi { white-space: nowrap; }
    .strong { font-size: 1.12em; }
    .mark { border: 2px solid; padding: 0.3em; text-align: center; font-weight: bold; }
    .facts div { justify-content: flex-start; } .facts dt { width: 9rem; color: #555; } .facts dd { text-align: left; }
    table { width: 100%; border-collapse: collapse; }
    th, td { padding: 0.35em 0.5em; border-bottom: 1px solid #DDD; vertical-align: top; }
    th { text-align: left; border-bottom-color: #000; }
    .totals { width: 50%; margin-left: auto; padding-right: 0.5em; }
    footer { text-align: center; }`;

export const PICTURE_STYLES = `${COMMON} ${ROLL} .rule { border-width: 2px; }
    div { font: ${PICTURE_FONT_DOTS}px/${LINE_HEIGHT} sans-serif; overflow-wrap: anywhere; }`;

const PAGE_NUMBER =
    "@bottom-right { content: counter(page) ' / ' counter(pages); font: 8pt sans-serif; }";

// iOS lays a page out narrower than it is, unless the body says how wide it must be.
export const stylesFor = ({ widthMm, heightMm, marginMm, fontPt, roll }) => `
    @page { size: ${widthMm}mm ${heightMm}mm; margin: ${marginMm}mm; ${roll ? "" : PAGE_NUMBER} }
    html { font-size: ${fontPt}pt; } ${COMMON}
    ${roll ? `body { width: ${widthMm - 2 * marginMm}mm; } ${ROLL}` : SHEET}`;
