export const APP_STORE_SUBSCRIPTIONS = 'https://apps.apple.com/account/subscriptions';

// React Native's URL class is incomplete, so links are matched here. A user name is refused:
// in https://shop.example@other.example it would disguise the host.
const WEB_LINK = /^https?:\/\/([^\s/\\?#@:%<>"]+)(?::\d+)?(?:[/?#]\S*)?$/i;

/** The host of an http or https link, without "www.". Null for anything else. */
export const hostOf = (link: string): string | null =>
  WEB_LINK.exec(link)?.[1]
    ?.toLowerCase()
    .replace(/^www\./, '') ?? null;

/** People type "example.com/cancel" and mean the https page. */
export const withScheme = (typed: string): string =>
  /^[^\s/:@.]+(\.[^\s/:@.]+)+(:\d+)?([/?#]|$)/.test(typed) ? `https://${typed}` : typed;
