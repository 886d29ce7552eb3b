const messages = {
    numberUnreadable: "Enter a number, using digits only.",
    numberTooLarge: "That number is too large.",
    numberNotWhole: "Enter a whole number.",
    numberTooPrecise: "Use at most {{decimals}} decimal places.",
    numberAmbiguous: "{{text}} can be read in two ways. Type {{whole}} or {{fraction}}.",
    numberAmbiguousOrTooPrecise:
        "{{text}} has too many decimal places. If you mean {{whole}}, type it without the mark.",

    // A file that cannot be imported.
    importEmpty: "This file is empty. Export your list again and choose the new file.",
    importUnknownFormat: "Choose a CSV, Excel (.xlsx) or vCard (.vcf) file.",
    importOldWorkbook:
        "This is an old Excel file, or it has a password. Save it as .xlsx without a password.",
    importDamaged: "This workbook is damaged or incomplete. Save it again and choose the new file.",
    importFileTooLarge: "A file can be at most {{megabytes}} MB. Split it and import each part.",
    importUnpackedTooLarge:
        "This workbook unpacks to more than {{megabytes}} MB. Copy the list into a new one.",
    importTooManyRows: "A file can have at most {{limit}} rows. Split it and import each part.",
    importTooManyColumns: "A file can have at most {{limit}} columns. Delete the ones not needed.",
    importTooMuchData: "This file holds too much. Delete the sheets and columns not needed.",
    importBrokenQuote:
        "Row {{line}} has a quotation mark out of place. Correct it, or save the file as .xlsx.",
    importRowTooLong: "Line {{line}} is far too long. Look for a quotation mark left open.",
    importCardUnfinished: "The card on line {{line}} never ends. Export your contacts again.",

    // What the preview needs before it can go on.
    importNameColumn: "Choose the column that holds the names.",
    importColumnTwice: "Two columns are set to the same detail. Change one of them.",
    importAskBalanceColumn: "Which column holds the balance?",
    importAskPriceColumn: "Several columns could be the selling price. Which one is it?",
    importAskShop: "Which of your locations is {{shop}}?",
    importAskLocation: "Which location holds this stock?",
    importAskDebtAge: "These debts have no date. How old are they?",
    importAskDecimalMark: "Does {{example}} use a point or a comma before its decimals?",
    importAskDateOrder: "Does {{example}} put the day or the month first?",

    // Why a row is to be checked.
    importOtherBalance: "{{name}} already has another opening balance.",
    importSamePhone: "{{name}} already has this phone.",
    importSameName: "{{name}} is already here, with another phone.",
    importRenamed: "This row was imported before, and has since been changed. It is now {{name}}.",
    importNamesake: "Row {{line}} has the same name, with other figures.",
    importLikelyTotal: "This amount is the sum of the rows above, so it is probably a total.",

    // Why a row is left out.
    importRepeatedProduct:
        "Repeats row {{line}} with other figures. Keep one row, or give it a code of its own.",
    importNoNameOrPrice: "This row has no name and no price.",
    importNotANumber: "“{{value}}” is not a number.",
    importNotARate: "“{{value}}” is not a clear tax rate. Write it like 16%.",
    importNotAFlag: "“{{value}}” under {{heading}} is neither yes nor no.",
    importRepeated: "Repeats row {{line}}.",
    importRepeatedBalance:
        "Repeats row {{line}}, so this balance would be left out. Put the total on one row.",
    importNoName: "This row has no name.",
    importContinuation: "This row has no name. It continues the row above.",
    importTotalRow: "This row is a total.",
    importHeaderRow: "This row repeats the column names.",
    importOtherKind: "This row belongs in your other list: its type is {{value}}.",
    importExtraCells: "This row has more cells than the header. Look for a stray comma.",
    importEncoding: "Some letters here cannot be read. Save the file as “CSV UTF-8” or .xlsx.",
    importNotAnAmount: "“{{value}}” is not an amount.",
    importOtherCurrency: "“{{value}}” is not in {{currency}}. Convert it, or remove the sign.",
    importTooPrecise: "“{{value}}” has more than {{decimals}} decimal places. Round it.",
    importNotADate: "“{{value}}” is not a date. Write it like 2026-01-31.",
    importFutureDate: "The balance's date, {{value}}, is in the future.",
    importNotTerms: "“{{value}}” is not a number of days.",
    importPhoneShortened:
        "A spreadsheet shortened this phone to {{value}}. Format the column as text and retype it.",
    importNeedsAnswer: "“{{value}}” can be read in two ways. Answer the question above.",

    // A row is imported, with a change.
    importFurtherBatch: "A further batch of the product on row {{line}}.",
    importBarcodeTaken: "The barcode {{code}} is already in use, so it is left off.",
    importSkuTaken: "The SKU {{code}} is already in use, so it is left off.",
    importCodeShortened:
        "A spreadsheet shortened a code to {{value}}, so it is left off. Export the list again.",
    importNameCut: "The name is cut to {{limit}} letters.",
    importPriceRounded: "The price {{value}} is rounded.",
    importStockBelowZero: "Stock below zero is taken as none.",
    importCostBelowZero: "A cost below zero is left out.",
    importStockUntracked: "It tracks no stock, so its quantity is left out.",
    importStillTracked: "It holds stock, so it goes on tracking it.",
    importHasMoved: "Its stock and cost stay as they are, since it already has stock records.",
    importPriceWithTax: "This price includes tax, but your till adds tax on top.",
    importPriceWithoutTax: "This price is before tax, but your prices include tax.",
    importEmailInNotes: "“{{value}}” is not an email address, so it goes into the notes.",
};

export default { 422: messages };
