@font-face {
    font-family: "Poppins-Regular";
    src: url("@fonts/Poppins-Regular.woff2");
    font-display: swap;
}
@font-face {
    font-family: "Poppins-Medium";
    src: url("@fonts/Poppins-Medium.woff2");
    font-display: swap;
}
@font-face {
    font-family: "Poppins-SemiBold";
    src: url("@fonts/Poppins-SemiBold.woff2");
    font-display: swap;
}
@font-face {
    font-family: "Poppins-Bold";
    src: url("@fonts/Poppins-Bold.woff2");
    font-display: swap;
}
@font-face {
    font-family: "MaterialDesignIcons";
    src: url("@fonts/MaterialDesignIcons.woff2");
}

html,
body,
#root {
    height: 100%;
    margin: 0;
    overflow: hidden;
}

#root {
    display: flex;
}

/*
 * The stack gives a covered screen `display: none`. Its list would then measure every row as 0 high
 * and draw them all, and the whole screen would be laid out again on the way back.
 */
@supports (content-visibility: hidden) {
    #root [aria-hidden="true"][style*="display: none"] {
        display: flex !important;
        content-visibility: hidden;
    }
}

/* The box around a field shows its focus. */
input:focus,
textarea:focus {
    outline: none;
}
