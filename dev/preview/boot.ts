// Kept small, so that SQLite and the fonts load while the app's code is still on its way.
import { loadFonts } from './fonts';
import { applyPalette } from './palette';
import { scripting } from './scripting';
import { whenOnlyTab } from './singleTab';
import { startDatabase } from './stand-ins/database';

window.betimes = scripting;
applyPalette();
void Promise.all([whenOnlyTab().then(startDatabase), import('./main'), loadFonts()]).then(
  ([openDatabase, { showPreview }]) => showPreview(openDatabase),
);
