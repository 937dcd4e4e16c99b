/** Made-up news, dense with what speech gets wrong: amounts, dates, names, initials and short replies. */
export const SCRIPT = [
  'Good morning, and welcome to your briefing.',
  'The city council voted on Tuesday to reopen the old river bridge, after engineers found that its repairs had held through the winter.',
  'How much did that cost?',
  'The work cost $4.2 million, about 15% more than the first estimate.',
  'Shares in the largest shipping firm fell sharply when it warned that fuel prices would stay high until 2028.',
  'Scientists at NASA say a small probe has sent back the clearest pictures yet of ice near the south pole of the Moon.',
  'So what happens next?',
  'A second mission is planned for March, though its budget has not been approved.',
  'In France, thousands of teachers walked out for a third day, closing schools in Paris and several other cities.',
  'Their union wants smaller classes, and says that talks with the government have stalled.',
  'The FBI has charged three men with stealing passwords from more than 200 hospitals.',
  'All three deny the charges.',
  'Doctors in Japan report that a daily walk of thirty minutes lowered blood pressure in older patients as much as a common drug.',
  'Professor Helen Carter, who was not involved in the study, called the results encouraging but asked for a longer trial.',
  'Finally, a bakery that survived two floods and a fire is celebrating its hundredth birthday by giving away fresh bread.',
  'That is all for today. Thanks for listening.',
];
