import { textStyles } from '@betimes/theme';
import { Text } from '../../components/Text';
import { useTheme } from '../../theme/theme';

const SIZES = ['figure', 'title', 'heading', 'smallStrong'] as const;

/** The inside of a card on the narrowest iPhone, in points. */
const ROOM = 300;
const CHARACTER_WIDTH_IN_EMS = 0.53;

/** A sum in large type, which steps down in size until every digit fits on one line. */
export function Amount({ text, size }: { text: string; size: 'figure' | 'heading' }) {
  const ems = text.length * CHARACTER_WIDTH_IN_EMS * useTheme().textScale;
  const variant = SIZES.slice(SIZES.indexOf(size)).find(
    (name) => ems * textStyles[name].fontSize <= ROOM,
  );
  return <Text variant={variant ?? 'caption'}>{text}</Text>;
}
