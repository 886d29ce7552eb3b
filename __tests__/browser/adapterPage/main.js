// Puts every browser adapter within reach of page.evaluate.
import { createElement } from "react";
import { createRoot } from "react-dom/client";
import * as alerts from "../../../src/Device/alerts";
import BarcodeCamera from "../../../src/Device/BarcodeCamera";
import DateInput from "../../../src/Device/DateInput";
import * as files from "../../../src/Device/files";
import * as hardwareKeys from "../../../src/Device/hardwareKeys";
import * as keystore from "../../../src/Device/keystore";
import * as links from "../../../src/Device/links";
import PhotoCamera from "../../../src/Device/PhotoCamera";
import * as photos from "../../../src/Device/photos";
import * as print from "../../../src/Device/print";
import * as region from "../../../src/Device/region";
import * as share from "../../../src/Device/share";
import * as sqlite from "../../../src/Device/sqlite";

const components = { BarcodeCamera, DateInput, PhotoCamera };
const root = createRoot(document.getElementById("root"));

window.device = Object.assign(
    { show: (name, props) => root.render(name && createElement(components[name], props)) },
    ...[alerts, files, hardwareKeys, keystore, links, photos, print, region, share, sqlite],
);
