export const COUNTRY = countryPattern();

function countryPattern(): RegExp {
  const regions = new Intl.DisplayNames('en', { type: 'region', fallback: 'none' });
  const letters = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];
  const names = letters.flatMap((first) => letters.flatMap((second) => regions.of(first + second) ?? []));
  const plain = names.filter((name) => /^[A-Za-z ]+$/.test(name) && !/Islands|Republic|Union|zone|Region/.test(name));
  return new RegExp(`(?<!Northern )\\b(${[...plain, 'Turkey', 'Gaza'].join('|')})\\b`, 'g');
}

export const isCountry = (name: string) => name.match(COUNTRY)?.[0] === name;
