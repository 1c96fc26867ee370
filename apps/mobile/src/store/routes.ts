import type { ItemType } from '@betimes/shared/item/kinds';
import type { MoneySelection } from '@betimes/shared/spending/selection';
import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

export type TabRoutes = {
  Deadlines: undefined;
  Categories: undefined;
  Settings: undefined;
};

export type EditorTask =
  | { task: 'add' }
  | { task: 'edit'; itemId: string }
  | { task: 'duplicate'; itemId: string }
  /** The other deadline of the same purchase. */
  | { task: 'pair'; itemId: string; type: ItemType };

export type Routes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Detail: { itemId: string };
  Editor: EditorTask;
  Viewer: { itemId: string; attachmentId: string };
  /** A bundle or a backup. The file is a temporary copy, which the screen deletes. */
  ImportArchive: { path: string };
  ImportCsv: undefined;
  Money: undefined;
  MoneyItems: MoneySelection;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

export const useRouter = () => useNavigation<NativeStackNavigationProp<Routes>>();
