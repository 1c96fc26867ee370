export const useOpenedFiles = (): void => undefined;
