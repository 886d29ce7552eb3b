export const colors = {
    primary: "#1976D2",
    primaryDeep: "#1565C0",
    surface: "#FFFFFF",
    background: "#F5F5F5",
    wash: "#FAFAFA",
    text: "#212121",
    muted: "#616161",
    placeholder: "#6F6F6F",
    white: "#FFFFFF",
    fieldBorder: "#919191",
    border: "#E0E0E0",
    divider: "#EEEEEE",
    activeBorder: "#64B5F6",
    onBlue: "rgba(0, 0, 0, 0.18)",
    hairlineOnBlue: "rgba(255, 255, 255, 0.35)",
    scrim: "rgba(0, 0, 0, 0.5)",
    toast: "#263238",
    black: "#000000",
    clear: "transparent",
};

const hue = (ink, tint, edge, gradient) => ({ ink, tint, edge, gradient, bright: gradient[0] });

/** `ink` has a contrast of 4.5 on its `tint`, on the page and under white text. `bright` is for art. */
export const hues = {
    blue: hue("#1565C0", "#E8F2FD", "#BBDEFB", ["#3B82F6", "#2563EB"]),
    green: hue("#1F7033", "#E9F6EC", "#BFE5C7", ["#10B981", "#059669"]),
    orange: hue("#A14A00", "#FFF4E2", "#FCDDAA", ["#F59E0B", "#D97706"]),
    red: hue("#C62828", "#FEF0F0", "#FBD0D0", ["#EF4444", "#DC2626"]),
    purple: hue("#6D28D9", "#F3EEFE", "#DDD0FB", ["#8B5CF6", "#7C3AED"]),
    indigo: hue("#4338CA", "#EFEFFE", "#D0D1FB", ["#6366F1", "#4F46E5"]),
    teal: hue("#0B6B80", "#E5F8FB", "#B5E9F2", ["#06B6D4", "#0891B2"]),
    pink: hue("#C2104B", "#FEEBF2", "#FBC6D9", ["#EC4899", "#DB2777"]),
    grey: hue("#455A64", "#EEF1F3", "#CFD8DC", ["#78909C", "#546E7A"]),
};

export const gradients = {
    drawer: ["#0D47A1", "#1565C0", "#1976D2"],
    welcome: ["#1565C0", "#1976D2", "#42A5F5"],
    hero: ["#2563EB", "#1D4ED8"],
};

export const space = { xxs: 2, xs: 4, sm: 8, ms: 12, md: 16, lg: 24, xl: 32, xxl: 48 };
export const radii = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, pill: 999 };
export const strokes = { thin: 1, medium: 1.5, stripe: 5 };
export const icons = { sm: 16, md: 20, lg: 24, xl: 32, xxl: 48 };
export const sizes = {
    target: 44,
    control: 48,
    header: 56,
    bubble: 20,
    emblem: 80,
    words: 112,
    photo: 120,
    headingWords: 160,
    titleAndBadge: 200,
    drawAhead: 250,
    longestField: 220,
    drawer: 300,
    dialog: 380,
    page: 720,
};
export const opacities = { pressed: 0.7, disabled: 0.45 };
export const durations = { sheet: 200, dismissal: 100, toast: 3500, errorToast: 7000 };

export const shadows = {
    card: { boxShadow: "0 1px 3px rgba(0, 0, 0, 0.1)" },
    raised: { boxShadow: "0 4px 6px rgba(0, 0, 0, 0.15)" },
    dialog: { boxShadow: "0 6px 16px rgba(0, 0, 0, 0.2)" },
};

export const fonts = {
    regular: "Poppins-Regular",
    medium: "Poppins-Medium",
    semibold: "Poppins-SemiBold",
    bold: "Poppins-Bold",
};

const face = (fontFamily, fontSize, lineHeight) => ({ fontFamily, fontSize, lineHeight });

export const type = {
    display: face(fonts.bold, 32, 44),
    title: face(fonts.bold, 20, 28),
    heading: face(fonts.semibold, 18, 26),
    name: face(fonts.semibold, 16, 24),
    amount: face(fonts.bold, 16, 24),
    large: face(fonts.regular, 16, 24),
    strong: face(fonts.semibold, 14, 20),
    label: face(fonts.medium, 14, 20),
    body: face(fonts.regular, 14, 20),
    tag: face(fonts.medium, 12, 16),
    caption: face(fonts.regular, 12, 16),
};

/** A tone is the name of a hue, or "text", "muted" or "white". */
export const inkOf = tone => hues[tone]?.ink ?? colors[tone];

/** Keeps content at a readable width on tablets. */
export const column = { width: "100%", maxWidth: sizes.page, alignSelf: "center" };
