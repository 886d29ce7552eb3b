// Format 2 kept a fast clock's moment, and noted beside it when the server had heard of the record.
const heard = ({ latestAt, ...doc }) => {
    if (latestAt === undefined) return doc;
    const capped = part => (part.at > latestAt ? { ...part, at: latestAt } : part);
    return { ...capped(doc), ...(doc.lines && { lines: doc.lines.map(capped) }) };
};

const KINDS = "sale return delivery supplierReturn adjust transfer convert count void reversal";

export default {
    partial: heard,
    documents: Object.fromEntries(KINDS.split(" ").map(kind => [kind, heard])),
};
