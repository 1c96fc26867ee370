export const ImportBundleRow = () => null;
export const BackUpRow = () => null;
export const RestoreRow = () => null;
