<?xml version="1.0" encoding="UTF-8"?>
<!-- Made-up news. The items have no dates, so they are new on any morning. -->
<rss version="2.0">
  <channel>
    <title>Circuit Weekly</title>
    <description>A made-up source for trying Daybrief.</description>
    <item>
      <title>Voltaic Works to build a $1.2bn battery plant in Kingsmere</title>
      <description><![CDATA[
        <p>Voltaic Works will build a $1.2bn battery plant in Kingsmere that is expected to employ 1,800 people.</p>
        <p>The plant will make sodium batteries, which are heavier than lithium ones but about 30% cheaper.</p>
        <p>The company plans to sell them to power companies that need to store wind and solar energy.</p>
        <p>Chief executive Miriam Okafor said the firm chose Kingsmere because the town has a deep port and a closed paper mill with its own power line.</p>
        <p>"We are not trying to put these in your phone," Okafor said.</p>
        <p>The state has offered $90 million in tax credits, to be paid only if the jobs arrive.</p>
        <p>Construction will begin in June, and the first batteries are due two years later.</p>
        <p>Some residents have asked for a study of how much river water the plant would use.</p>
      ]]></description>
    </item>
    <item>
      <title>Lantern Maps fixes a flaw that exposed saved addresses</title>
      <description><![CDATA[
        <p>Lantern Maps has fixed a flaw that exposed the saved home addresses of about 250,000 users.</p>
        <p>The flaw let anyone with a link to a shared route see where the route's owner lived.</p>
        <p>Security researcher Jonas Lindqvist found the problem while planning a cycling trip with his brother.</p>
        <p>Lindqvist said the company repaired it within two days of his report.</p>
        <p>Lantern Maps said it had found no sign that anyone misused the data.</p>
        <p>The company will write to every affected user this month.</p>
        <p>The national privacy regulator has opened an inquiry and could impose a fine of up to 4% of the company's revenue.</p>
      ]]></description>
    </item>
    <item>
      <title>Repair law will make phone makers sell spare parts for seven years</title>
      <description><![CDATA[
        <p>Lawmakers have passed a repair law that requires phone makers to sell spare parts for seven years after a model is discontinued.</p>
        <p>The bill passed by 61 votes to 38.</p>
        <p>It also bans software that stops a phone from working when an independent shop replaces its screen or battery.</p>
        <p>Senator Alice Moreau, who wrote the bill, said the average household would save $140 a year.</p>
        <p>The Device Makers Association opposed the law, saying that poorly fitted batteries could catch fire.</p>
        <p>Medical equipment and game consoles are exempt.</p>
        <p>The rules will take effect next January.</p>
      ]]></description>
    </item>
  </channel>
</rss>
