// A phone's store updates the app, and the system keeps its files.

export const onUpdate = () => () => {};

export const isStorageKept = async () => true;
