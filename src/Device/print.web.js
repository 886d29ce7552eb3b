import { DeviceError } from "./DeviceError";

let frame = null;

/**
 * `name` is the print job's title, which the dialog offers as a PDF's file name. A browser does not say
 * whether anything was printed, so this resolves to "offered".
 */
export const printHtml = async (html, { name } = {}) => {
    // Some browsers return from print() while the dialog is open, so a frame stays until the next.
    frame?.remove();
    const own = (frame = document.createElement("iframe"));
    own.sandbox = "allow-same-origin allow-modals";
    own.style.cssText = "position:fixed;width:0;height:0;border:0;visibility:hidden";
    own.srcdoc = html;
    await new Promise(resolve => {
        own.onload = resolve;
        document.body.append(own);
    });
    if (name) own.contentDocument.title = name;
    try {
        own.contentWindow.print();
        return "offered";
    } catch (error) {
        throw new DeviceError("printUnavailable", "Printing is not available.", error);
    }
};
