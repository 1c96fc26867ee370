import { wordSet } from './wordTable';

/** Words that name nothing, though a heading or a sentence may give them a capital. */
export const COMMON_WORDS = wordSet(
  `a about above access account action active after again ago alert all already also am amount an
  and any anything anytime april are as at august auto automatic automatically available back be
  because been before being below best billing both but by call can can't cc cheers click
  confirmation confirmed congrats congratulations contact copy copyright cost costs could customer
  cycle date day days dear december description details did do does don't each edit email enjoy
  est et every everything excluding february few final first for forwarded freemsg friday from fw
  fwd get go good got great had happy has have having he heads hello help here here's hey hi his
  how however i i'll i'm i've id if important in incl including info information invoice is isn't
  it it's item items its january july june just keep kind know last later learn length let let's
  like log look make manage many march may me member merchant message method model monday month
  months more most mr mrs ms msg much must my name need needs never new news next nice no not note
  nothing notice november now number october of off ok on once one only or order orders other our
  out over paid payment per period please plus pm price problem product pst pt qty quantity
  questions quick rate re read ready receipt ref reference regards registered remember reminder
  reply report reserved rights saturday see sent september serial service settings she shopping
  should sign since sincerely so some soon sorry status still stop subject summary sunday sure
  take team tel term terms text than thank thanks that that's the their them then there there's
  these they this those thursday time to today tomorrow too total track tuesday txt type
  unfortunately unless unsubscribe up upcoming update updated us use utc valid via view visit want
  was we we'd we'll we're we've wednesday week weeks welcome were what what's when where which
  while who why will with within without won't would year years yes yet you you'd you'll you're
  you've your yours`,
);
