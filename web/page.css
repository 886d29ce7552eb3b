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

/* react-native-web's defaults, for the views and texts that reactNative.jsx draws without it. */
:where(.view, .text) {
    position: relative;
    box-sizing: border-box;
    border: 0 solid black;
}
:where(.view) {
    display: flex;
    flex-direction: column;
    flex-shrink: 0;
    align-content: flex-start;
    min-width: 0;
    min-height: 0;
    z-index: 0;
}
:where(.text) {
    display: inline;
    text-align: start;
    white-space: pre-wrap;
    overflow-wrap: break-word;
}
:where(.press) {
    align-items: stretch;
    margin: 0;
    padding: 0;
    background-color: transparent;
    cursor: pointer;
    touch-action: manipulation;
}
.press:disabled {
    cursor: default;
}
.press:active:enabled {
    opacity: 0.7;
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
