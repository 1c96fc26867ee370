/** The words that show where a name is, written as in vocabulary.ts. */
export const NAME_VOCABULARY = {
  leads: `welcome to, for choosing/joining/trying/using/visiting, shopping/recharging/order/purchase/trial at/with/from,
    receipt/invoice/bill/message/statement/note/buying from, for shopping, for shopping at/with, subscription/subscribing/subscribed/payment/payments/membership to,
    joined/towards, trial of, mandate/autopay/instruction/payment/code/label for, merchant/seller/retailer/app/service/dealer/brand,
    sold/fitted/installed/provided by, this is, it's, signing/signed up for/to, purchased/bought at/from,
    for registering your,
    team`,
  hints: `your/from/at/with/to/for/the/a/of`,
  follows: `trial/subscription/membership/account/order/plan/team/insurance/return/policy/warranty/guarantee/bill/purchase,
    free trial, support/customer/renews/product/starts/charges/auto/cover/installed, will renew`,
  company: `inc/llc/ltd/limited/corp/plc/pty/pvt/gmbh/ulc/llp/dac`,
  greets: `hi/hello/hey/dear/mr/mrs/ms/dr/cashier/name/customer/congratulations/morning, served by, ship/bill/billed/deliver to`,
  handler: `paypal/stripe/paddle/paddle.com/klarna/afterpay/razorpay/paytm/phonepe/shopify/gocardless/visa/mastercard/amex,
    hdfc/icici/sbi/axis/kotak/chase/barclays/monzo/revolut/hsbc/natwest/lloyds/commbank/westpac/anz/nab/rbc/td/aib,
    upi/ups/usps/fedex/dhl/dpd/evri/auspost, capital one, wells fargo, starling, google play/commerce/pay, app store, royal mail, apple id/account/pay,
    an/canada/australia post`,
};

/** Words that are never part of a name, though a heading or a sentence may give them a capital. */
export const COMMON_WORDS = new Set(
  `a about above access action active after again ago alert all already also am amount an and any anything anytime are as at
  auto automatic automatically available back be because been before being below best billing both but by call can can't cc
  cheers click confirmation confirmed congratulations contact copy copyright cost costs could customer cycle date day days dear description details
  did do does don't each edit email enjoy est et every everything excluding few final first for forwarded freemsg from fw fwd get go good got great
  had happy has have having he heads hello help here here's hey hi his how however i i'll i'm i've id if important in incl including info information
  invoice is isn't it it's item items its just keep kind know last later learn length let let's like log look make manage many may me
  member merchant message method model month months more most mr mrs ms msg much must my name need needs never new news next nice no not note nothing notice now number
  of off ok on once one only or order orders other our out over paid payment per period please plus pm price product pst pt qty quantity questions quick rate re
  read ready receipt ref reference regards registered remember reminder reply reserved rights see sent serial service settings she shopping should sign since sincerely so some soon sorry status still
  stop subject summary sure take team tel term terms text than thank thanks that that's the their them then there there's these they
  this those time to today tomorrow too total track txt type unfortunately unless unsubscribe up upcoming update updated us use utc valid via view visit want was we we'd we'll we're we've week weeks welcome
  were what what's when where which while who why will with within without won't would year years yes yet you you'd you'll you're you've your yours
  january february march april june july august september october november december
  monday tuesday wednesday thursday friday saturday sunday`.split(/\s+/),
);

/** Common words that do belong to a name when one stands beside them: "Best Buy", "Google One". */
export const NAMING_WORDS = new Set(
  'anytime auto best first go good great happy new news next now old one plus quick time buy shop pass premium insurance hosting service applecare'.split(
    ' ',
  ),
);
