export default {
    sale: "Sale {{number}}",
    override: "{{name}} sold at {{price}} instead of {{listPrice}}",
    corrects: "Corrects {{number}}",
    return: "Return {{number}}",
    returnOf: "From sale {{number}}",
    notRestocked: "Not put back in stock",
};
