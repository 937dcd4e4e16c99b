<?xml version="1.0" encoding="UTF-8"?>
<!-- Made-up news. The items have no dates, so they are new on any morning. -->
<rss version="2.0">
  <channel>
    <title>Field Notes</title>
    <description>A made-up source for trying Daybrief.</description>
    <item>
      <title>Sea otters return to Gull Sound and the kelp follows</title>
      <description><![CDATA[
        <p>Sea otters have returned to Gull Sound for the first time in a century, and the kelp forest there has doubled in size.</p>
        <p>Researchers at Tern River University counted 46 otters in the sound, up from three in 2019.</p>
        <p>The otters help the kelp because they eat sea urchins, which had stripped the seabed almost bare.</p>
        <p>An adult otter eats about a quarter of its body weight every day.</p>
        <p>Marine biologist Hana Sato, who led the study, said the recovery was faster than any of her models had predicted.</p>
        <p>Sato said divers had also seen young rockfish sheltering in the new growth.</p>
        <p>Crab fishers worry that the otters could reduce their catch.</p>
        <p>The team will fit 12 otters with tracking tags in the summer to learn where they feed.</p>
      ]]></description>
    </item>
    <item>
      <title>A ten-minute walk after dinner lowers blood sugar, trial finds</title>
      <description><![CDATA[
        <p>A ten-minute walk after dinner lowered blood sugar more than a longer walk in the morning, according to a trial of 320 adults.</p>
        <p>Volunteers who walked after eating had evening readings that were 12% lower on average.</p>
        <p>The trial ran for six months at Kingsmere General Hospital.</p>
        <p>Lead researcher Samuel Adeyemi said muscles take up sugar most readily in the hour after a meal.</p>
        <p>Adeyemi warned that the study did not include people who take insulin.</p>
        <p>Nine in ten volunteers were still walking when the trial ended.</p>
        <p>The hospital plans a larger trial with 2,000 patients next year.</p>
      ]]></description>
    </item>
    <item>
      <title>Battery maker Voltaic Works picks Kingsmere for $1.2 billion plant</title>
      <description><![CDATA[
        <p>Battery maker Voltaic Works has picked Kingsmere for a $1.2 billion plant that will make sodium batteries.</p>
        <p>Sodium can be taken from ordinary salt, so the batteries need no cobalt or nickel from mines.</p>
        <p>Tests at Tern River University found that the company's cells kept 90% of their capacity after 4,000 charges.</p>
        <p>The cells also kept working at temperatures as low as -20°C.</p>
        <p>Chemist Ruth Calloway, who ran the tests, said the hard part would be making millions of cells as good as the first hundred.</p>
      ]]></description>
    </item>
    <item>
      <title>Bakers revive a wheat that was last grown in 1920</title>
      <description><![CDATA[
        <p>A group of bakers in Dunmore has revived a variety of wheat that was last grown there in 1920.</p>
        <p>The bakers started with 200 seeds that a museum had kept in a tobacco tin.</p>
        <p>After six harvests, they now have enough grain to sell 300 loaves a week.</p>
        <p>The wheat, called Red Pilgrim, grows five feet tall and needs little fertilizer.</p>
        <p>Baker Owen Pryce said the bread tastes faintly of walnuts.</p>
        <p>Farmers gave up the variety because its long stalks fell over in strong wind.</p>
        <p>The group will give seed to 15 school gardens in the spring.</p>
      ]]></description>
    </item>
  </channel>
</rss>
