/** The site's name in an address, as a listener would say it. */
export const hostOf = (url: string) => /^[a-z]+:\/\/(?:[^/?#]*@)?(?:www\.)?([^/?#]+)/i.exec(url)?.[1] ?? url;
