import fc from "fast-check";
import { barcodeKey, barcodeOfScan, scanKeys } from "../../src/Rules/products/barcodes.js";

test.each([
    "04252614",
    " 042100005264 ",
    "0042100005264",
    "00042100005264",
    "]E00042100005264",
    "01000421000052641729112510LOT7",
    "]d210LOT7\u001d172911250100042100005264",
    "(17)291125(01)00042100005264",
    "https://example.com/01/00042100005264/10/LOT7",
])("%s is one code with its other forms", form => {
    expect(barcodeKey(form)).toBe("00042100005264");
});

test("other codes stay as they are, and a blank is none", () => {
    expect(["Shelf-7", "042100005265", "0042", " "].map(barcodeKey)).toEqual([
        "Shelf-7",
        "042100005265",
        "0042",
        null,
    ]);
});

test("eight digits that read two ways are looked up both ways", () => {
    expect(scanKeys("12345670").slice(0, 2)).toEqual(["00000012345670", "00123456000070"]);
});

test("a lot that looks like a GTIN is not taken for one", () => {
    expect(scanKeys("100100042100005264")).toEqual(["100100042100005264"]);
});

test("a product keeps only the GTIN of a GS1 scan", () => {
    expect(barcodeOfScan("]d201000421000052641729112510LOT7")).toBe("00042100005264");
    expect(barcodeOfScan("04252614")).toBe("04252614");
});

test("any scan finds the product that was saved from it", () => {
    const unit = fc.constantFrom(..."0011234567|\u001dA", "(01)", "01", "042100005264");
    const property = fc.property(fc.string({ unit, minLength: 1, maxLength: 20 }), scan => {
        expect(scanKeys(scan)).toContain(barcodeKey(barcodeOfScan(scan)));
    });
    fc.assert(property, { seed: 3, numRuns: 5000 });
});
