/** Resolves to the chosen File, or to null when the dialog is dismissed. */
export const chooseFile = (accept = "") =>
    new Promise(resolve => {
        const input = Object.assign(document.createElement("input"), {
            type: "file",
            accept,
        });
        input.onchange = () => resolve(input.files[0] ?? null);
        input.oncancel = () => resolve(null);
        input.click();
    });
