// This must run in any browser, so it is not bundled and keeps to the oldest syntax.
window.canRunShop =
    window.WebAssembly &&
    window.CompressionStream &&
    navigator.locks &&
    navigator.storage &&
    navigator.storage.getDirectory &&
    [].toSorted;

if (!window.canRunShop) {
    document.getElementById("root").innerHTML =
        '<p role="alert" style="margin: auto; padding: 24px; font: 18px sans-serif">' +
        "This browser is too old to keep a shop's records safely. " +
        "Update it, or open this address in a new Chrome, Safari or Firefox.</p>";
}
