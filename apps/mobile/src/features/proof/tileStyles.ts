import { radius, space } from '@betimes/theme';
import { makeStyles } from '../../theme/theme';

export const useTileStyles = makeStyles(({ colors, textScale, isTextLarge }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.xs },
  cell: { width: isTextLarge ? '50%' : '33.33%', padding: space.xs },
  wholeRow: { width: '100%' },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    minHeight: 56 + 48 * textScale,
    paddingHorizontal: 6,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  add: { borderStyle: 'dashed', borderColor: colors.calm.fill, backgroundColor: colors.ground },
  missing: { gap: 0, paddingTop: space.m, backgroundColor: colors.quiet.wash },
  words: { alignSelf: 'stretch', textAlign: 'center' },
  remove: { alignSelf: 'stretch', justifyContent: 'center' },
  corner: { position: 'absolute', top: 0, right: space.xs },
}));
