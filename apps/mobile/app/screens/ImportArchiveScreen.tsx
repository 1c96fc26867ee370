export const ImportArchiveScreen = () => null;
