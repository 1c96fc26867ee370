export const ViewerScreen = () => null;
