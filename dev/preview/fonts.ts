import ionicons from '@react-native-vector-icons/ionicons/fonts/Ionicons.ttf';

const appFonts = import.meta.glob<string>('../../apps/mobile/assets/fonts/*.ttf', {
  eager: true,
  import: 'default',
});

/** Registers each font under its file's name, as iOS does. */
export async function loadFonts(): Promise<void> {
  const faces = Object.entries({ ...appFonts, 'Ionicons.ttf': ionicons }).map(
    ([path, url]) => new FontFace(path.replace(/^.*\/|\.ttf$/g, ''), `url("${url}")`),
  );
  for (const face of faces) document.fonts.add(face);
  await Promise.allSettled(faces.map((face) => face.load()));
}
