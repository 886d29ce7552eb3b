import { rollBody } from "../Paper/page";
import { PICTURE_STYLES } from "../Paper/styles";

const heightOf = markup => {
    const host = document.createElement("div");
    host.style.cssText = "all: initial; position: fixed; visibility: hidden";
    host.attachShadow({ mode: "open" }).innerHTML = markup;
    document.body.append(host);
    const { offsetHeight } = host;
    host.remove();
    return offsetHeight;
};

/** A roll's rows as a picture that is `dots` wide. Inside an SVG, their HTML can be drawn on a canvas. */
export const drawRows = async (rows, dots) => {
    const markup = `<div xmlns="http://www.w3.org/1999/xhtml" style="width: ${dots}px">
        <style>${PICTURE_STYLES}</style>${rollBody(rows)}</div>`;
    const height = heightOf(markup);
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${dots}" height="${height}">
        <rect width="100%" height="100%" fill="white" />
        <foreignObject width="100%" height="100%">${markup}</foreignObject></svg>`;
    const image = new Image();
    image.src = `data:image/svg+xml,${encodeURIComponent(svg)}`;
    await image.decode();
    const canvas = new OffscreenCanvas(dots, height).getContext("2d");
    canvas.drawImage(image, 0, 0);
    const { data } = canvas.getImageData(0, 0, dots, height);
    return { data, width: dots, height, channels: 4, depth: 8 };
};
