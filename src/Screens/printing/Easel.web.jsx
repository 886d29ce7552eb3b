/** A browser draws a receipt's picture on a canvas, in Printing/drawRows.web.js. */
const Easel = () => null;

export default Easel;
