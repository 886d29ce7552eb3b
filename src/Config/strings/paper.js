export default {
    size: "Paper size",
    sizes: { 58: "58 mm", 80: "80 mm", a4: "A4" },
    pdf: "PDF",
    sharePdf: "Share as PDF",
    sharingInstead: "Printing is not available here. Share the PDF instead.",
    noPdf: "This browser cannot print or make a PDF. Use another, or share a sale's receipt as an image.",
    taxNumber: "Tax no. {{number}}",
};
