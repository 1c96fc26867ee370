import type { ItemType } from '../../item/kinds';
import { words, type Words } from './words';

export const TRIAL = words('trial trials free');
export const RETURN = words('return returns returnable refund refundable exchange');
export const WARRANTY = words(
  'warranty warranties wty warr warrantee guarantee guarantees guaranty guaranteed applecare',
);
export const RENEWAL = words('renew renews renewal renewals renewing rebill');
export const CANCEL = words('cancel cancellation cancelation');
export const BILLING = words('bill bills billed billing pay payment charge charged debit autopay');
export const COVER = words(
  TRIAL,
  RETURN,
  WARRANTY,
  'cover covered coverage protection valid validity',
);

export const NAME = words('name title');
export const THING =
  words(`item items product products subscription subscriptions sub service services app
  application asset appliance device equipment software tool tools membership thing article gadget
  domain expense`);
export const MERCHANT =
  words(`merchant store shop retailer vendor seller supplier provider company dealer
  outlet payee biller registrar insurer`);
export const MAKER = words('brand make maker manufacturer mfr model');
export const CONTACT = words('phone tel email mail contact address login username support');
export const IDENTIFIER = words('id no nr num number numbers ref reference code');
export const NOTES = words(
  'note notes comment comments remark remarks memo description desc details info',
);

export const PRICE = words('price cost amount amt fee fees dues');
export const MONEY = words(PRICE, 'total value rate premium spend spent');

export const START =
  words(`start starts started starting begin begins began purchase purchased bought buy
  order ordered sign signed signup join joined subscribed since acquired acquisition activated
  activation effective issue issued opened dop purch inception commenced commencement`);
export const END =
  words(`end ends ending expire expires expired expiring expiry expiration exp until till
  through thru deadline finish finishes cutoff`);
export const PAST = words('last previous prev');
export const SECOND = words('secondary second 2 extended extension ext additional extra');
export const REMINDER = words('remind reminder reminders alert alerts notify notification alarm');
export const LENGTH = words('length duration term period window');

/** Columns that a program keeps for itself, or that change with each day. */
export const BOOKKEEPING =
  words(`created updated modified edited reviewed checked path parent import
  attachment quantity qty remaining left ago password pin`);

/** Words that name a type outright. Where a header has several, the first here counts. */
export const TYPE_WORDS: [ItemType, Words][] = [
  ['warranty', WARRANTY],
  ['return', RETURN],
  ['trial', TRIAL],
  ['renewal', RENEWAL],
];

/** Words that only suggest a type. */
export const TYPE_HINTS: [ItemType, Words][] = [
  ['renewal', words('next')],
  ['trial', words('cancel converts conversion')],
  [
    'renewal',
    words(`subscription subscriptions membership memberships cycle frequency recurring
    recurrence billing billed bills monthly yearly annual`),
  ],
  ['trial', CANCEL],
  ['return', words('back')],
  [
    'warranty',
    words(MAKER, 'serial purchase purchased bought appliance device equipment asset coverage'),
  ],
  [
    'renewal',
    words(BILLING, 'due contract policy premium insurance insurer domain license licence service'),
  ],
  ['return', words('order ordered delivered delivery')],
];
