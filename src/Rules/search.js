const PLAIN_LETTERS = { ß: "ss", æ: "ae", œ: "oe", ø: "o", ł: "l", đ: "d", ð: "d", ı: "i", ς: "σ" };

/** Text as it is compared: lower case, without Latin accents. Other scripts keep their marks. */
export const fold = text => {
    const lower = text.toLowerCase();
    if (/^[ -~]*$/.test(lower)) return lower;
    return lower
        .normalize("NFKD")
        .toLowerCase()
        .replace(/([a-zæø])[\u0300-\u036f]+/g, "$1")
        .replace(/[ßæœøłđðıς]/g, letter => PLAIN_LETTERS[letter])
        .replace(/[‘’ʼ]/g, "'")
        .replace(/[\s\0]/g, " ")
        .normalize("NFC");
};

export const wordsOf = query => fold(query).split(" ").filter(Boolean);

export const searchText = parts => fold(parts.filter(Boolean).join(" "));

/** Whether each of `words`, as `wordsOf` gives them, is somewhere in the parts. */
export const holdsAll = (parts, words) => {
    const text = searchText(parts);
    return words.every(word => text.includes(word));
};

/** One key for the names that differ only in case, accents or spaces. */
export const nameKey = name => fold(name).replace(/ {2,}/g, " ").trim();
