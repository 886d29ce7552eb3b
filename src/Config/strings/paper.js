export default {
    size: "Paper size",
    sizes: { 58: "58 mm", 80: "80 mm", a4: "A4" },
    sharingInstead: "Printing is not available here. Share the PDF instead.",
    taxNumber: "Tax no. {{number}}",
};
