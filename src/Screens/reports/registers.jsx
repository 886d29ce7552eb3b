import RegisterRows from "./RegisterRows";

export default { pro: true, header: (_, view) => <RegisterRows view={view} /> };
