import { rewrite } from './context.ts';
import { letters, pattern } from './words.ts';

const ENDINGS = 'com|org|net|gov|edu|int|io|ai|co|uk|ca|au|eu|de|fr|fm|tv|ly|app|dev|info|news|example';
const HOST = String.raw`[\w-]{1,63}(?:\.[\w-]{1,63}){1,6}`;
const PATH = String.raw`(?::\d+)?(?:[/?#](?:[^\s"<>]*[^\s"<>.,;:!?)'])?)?`;

const MAIL = pattern(String.raw`(?<![\w.+-])(?:mailto:)?(?<user>[\w.+-]{1,64})@(?<host>${HOST})`);
const LINK = pattern(
  String.raw`\b(?:(?:https?|ftp)://(?:[^\s/@]{1,99}@)?(?:www\.)?|www\.)(?<host>${HOST}|\w+)${PATH}`,
  'i',
);
const BARE = pattern(String.raw`(?<![\w.-])(?<host>(?:[\w-]{1,63}\.){1,5}(?:${ENDINGS}))\b${PATH}`);

function sayHost(host: string): string {
  const isInitials = (part: string) => /^(?:[^aeiouy\d]{2,5}|uk|io|ai|eu|au|us|ca|de|edu)$/i.test(part);
  return host
    .split('.')
    .map((part) => (isInitials(part) ? letters(part) : part))
    .join(' dot ');
}

/** A newsreader gives the site and leaves out the rest of a web address. */
export function sayAddresses(text: string): string {
  let said = rewrite(text, LINK, ({ host = '' }) => sayHost(host));
  said = rewrite(said, MAIL, ({ user = '', host = '' }) => `${user.replaceAll('.', ' dot ')} at ${sayHost(host)}`);
  said = rewrite(said, BARE, ({ host = '' }) => sayHost(host));
  return said.replace(/(?<!\w)[@#](\p{L}+)/gu, (_, tag: string) => tag.replace(/(?<=\p{Ll})(?=\p{Lu})/gu, ' '));
}
