import { wordSet } from '../words/wordTable';

/** The words that show where a name is, written as in vocabulary.ts. */
export const NAME_VOCABULARY = {
  leads: `joined, towards, merchant, seller, retailer, app, service, dealer, brand, it's, team,
    welcome to, for choosing/joining/trying/using/visiting,
    shopping/recharging/order/purchase/trial at/with/from,
    receipt/invoice/bill/message/statement/note/buying from, for shopping, for shopping at/with,
    subscription/subscribing/subscribed/payment/payments/membership to, trial of,
    mandate/autopay/instruction/payment/code/label for, sold/fitted/installed/provided by,
    this is, signing/signed up for/to, purchased/bought at/from, for registering your,
    merchant name`,
  hints: `your, from, at, with, to, for, the, a, of`,
  follows: `trial, subscription, membership, account, order, plan, team, insurance, return,
    policy, warranty, guarantee, bill, purchase, support, customer, renews, product, starts,
    charges, auto, cover, installed, free trial, will renew`,
  company: `inc, llc, ltd, limited, corp, plc, pty, pvt, gmbh, ulc, llp, dac`,
  greets: `hi, hello, hey, dear, mr, mrs, ms, dr, cashier, name, customer, congratulations,
    morning, served by, ship/bill/billed/deliver to`,
  handler: `paypal, stripe, paddle, paddle.com, klarna, afterpay, razorpay, paytm, phonepe,
    shopify, gocardless, visa, mastercard, amex, hdfc, icici, sbi, axis, kotak, chase, barclays,
    monzo, revolut, hsbc, natwest, lloyds, commbank, westpac, anz, nab, rbc, td, aib, upi, ups,
    usps, fedex, dhl, dpd, evri, auspost, starling, capital one, wells fargo,
    google play/commerce/pay, app store, royal mail, apple id/account/pay,
    an/canada/australia post`,
};

/** Ordinary words that do belong to a name when one stands beside them: "Best Buy", "Google One". */
export const NAMING_WORDS = wordSet(
  `anytime applecare auto best buy first go good great happy hosting insurance new news next now
  old one pass plus premium quick service shop time`,
);

/** What plans are called, which says nothing without the service's name. */
export const TIERS = wordSet(
  'basic business family gold individual plus premium pro standard student unlimited',
);
