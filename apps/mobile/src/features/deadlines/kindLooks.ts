import type { ItemType } from '@betimes/shared/item/kinds';
import type { IconName } from '../../components/Icon';

interface KindLook {
  icon: IconName;
  titleExample: string;
  /** Stands before the deadline, as in "Cancel by Jan 8". */
  deadline: string;
  start: string;
  started: string;
  length: string;
  amount: string;
  link: string;
  openLink: string;
  reference: string;
  /** What the owner says after acting in time. */
  settle: string;
}

/** The icon and the words of each kind of deadline. */
export const KIND_LOOKS: Record<ItemType, KindLook> = {
  trial: {
    icon: 'hourglass-outline',
    titleExample: 'What are you trying?',
    deadline: 'Cancel by',
    start: 'Start date',
    started: 'Started',
    length: 'Trial length',
    amount: 'Price after trial',
    link: 'Cancel link',
    openLink: 'Open cancel page',
    reference: 'Order number',
    settle: 'I cancelled',
  },
  renewal: {
    icon: 'repeat-outline',
    titleExample: 'What renews?',
    deadline: 'Cancel by',
    start: 'Start date',
    started: 'Since',
    length: 'Renews in',
    amount: 'Price',
    link: 'Cancel link',
    openLink: 'Open cancel page',
    reference: 'Order number',
    settle: 'I cancelled',
  },
  return: {
    icon: 'return-down-back-outline',
    titleExample: 'What might go back?',
    deadline: 'Return by',
    start: 'Purchase date',
    started: 'Bought',
    length: 'Return window',
    amount: 'Price paid',
    link: 'Return link',
    openLink: 'Open return page',
    reference: 'Order number',
    settle: 'I returned it',
  },
  warranty: {
    icon: 'shield-checkmark-outline',
    titleExample: 'What is covered?',
    deadline: 'Claim by',
    start: 'Purchase date',
    started: 'Bought',
    length: 'Warranty length',
    amount: 'Price paid',
    link: 'Claim link',
    openLink: 'Open claim page',
    reference: 'Serial number',
    settle: 'I claimed it',
  },
};
