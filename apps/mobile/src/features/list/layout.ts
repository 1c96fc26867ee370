import type { ListCounts } from '../../db/list';
import type { Theme } from '../../theme/theme';

export type SectionName = keyof ListCounts;

const SECTIONS: SectionName[] = ['overdue', 'upcoming', 'finished'];

/** One line of the list: a section's header, or the row at a position in the database's order. */
export interface Slot {
  section: SectionName;
  position: number | null;
  offset: number;
  length: number;
}

/** Two lines of text, or three when it is large, plus padding and the gap to the next row. */
export const rowHeight = ({ textScale, isTextLarge }: Pick<Theme, 'textScale' | 'isTextLarge'>) =>
  Math.round(32 + (isTextLarge ? 64 : 46) * textScale);
export const SECTION_HEADER_HEIGHT = 44;

/** Places every line from the counts alone, so the list can scroll anywhere without reading rows. */
export function layOutList(counts: ListCounts, showsFinished: boolean, heightOfRow: number) {
  const end = { index: 0, position: 0, offset: 0 };
  const sections = SECTIONS.filter((section) => counts[section] > 0).map((section) => {
    const start = { section, ...end };
    const rows = section === 'finished' && !showsFinished ? 0 : counts[section];
    end.index += 1 + rows;
    end.position += rows;
    end.offset += SECTION_HEADER_HEIGHT + rows * heightOfRow;
    return start;
  });

  function slotAt(index: number): Slot {
    const start = sections.filter((section) => section.index <= index).at(-1);
    if (!start) throw new RangeError(`The list has no line ${index}.`);
    const { section, offset } = start;
    const row = index - start.index - 1;
    if (row < 0) return { section, position: null, offset, length: SECTION_HEADER_HEIGHT };
    return {
      section,
      position: start.position + row,
      offset: offset + SECTION_HEADER_HEIGHT + row * heightOfRow,
      length: heightOfRow,
    };
  }

  return { slotCount: end.index, slotAt };
}
