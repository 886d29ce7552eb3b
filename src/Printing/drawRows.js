import pTimeout from "p-timeout";
import { create } from "zustand";

const DRAWING_MS = 30_000;

/** The rows that the Easel is to draw, with what to call once it has. */
export const useDrawing = create(() => ({ drawing: null }));
let drawings = 0;

/** A roll's rows as a picture that is `dots` wide. A phone has no canvas, so the Easel draws a view. */
export const drawRows = (rows, dots) => {
    const drawn = new Promise((resolve, reject) =>
        useDrawing.setState({ drawing: { key: ++drawings, rows, dots, resolve, reject } }),
    );
    return pTimeout(drawn, { milliseconds: DRAWING_MS }).finally(() =>
        useDrawing.setState({ drawing: null }),
    );
};
