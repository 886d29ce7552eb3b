export const readingMessages = {
    numberUnreadable: "Enter a number, using digits only.",
    numberTooLarge: "That number is too large.",
    numberNotWhole: "Enter a whole number.",
    numberTooPrecise: "Use at most {{decimals}} decimal places.",
    numberAmbiguous: "{{text}} can be read in two ways. Type {{whole}} or {{fraction}}.",
    numberAmbiguousOrTooPrecise:
        "{{text}} has too many decimal places. If you mean {{whole}}, type it without the mark.",
};
