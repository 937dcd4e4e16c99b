<?xml version="1.0" encoding="UTF-8"?>
<!-- Made-up news. The items have no dates, so they are new on any morning. -->
<rss version="2.0">
  <channel>
    <title>The Harbor Courier</title>
    <description>A made-up source for trying Daybrief.</description>
    <item>
      <title>Port Ansel reopens its lift bridge after two years of repairs</title>
      <description><![CDATA[
        <p>Port Ansel has reopened its lift bridge to traffic after two years of repairs that cut the city in half.</p>
        <p>The work cost $48 million, about $6 million less than the city council had set aside.</p>
        <p>Crews replaced all 64 lifting cables and rebuilt the deck, which had rusted through in several places.</p>
        <p>About 21,000 vehicles crossed the bridge each day before it closed, and drivers have since faced a detour of nine miles.</p>
        <p>"People on the east bank have been patient for long enough," Mayor Dolores Whitfield said at the opening.</p>
        <p>Whitfield said the money left over would pay for a protected cycle lane on Cannery Road.</p>
        <p>Shop owners on the east bank say their sales fell by a third during the closure.</p>
        <p>The council will vote next month on a plan to refund part of their property tax.</p>
        <p>Three bus routes will return to the bridge in the spring.</p>
      ]]></description>
    </item>
    <item>
      <title>Library drops late fines and gets 9,000 books back</title>
      <description><![CDATA[
        <p>The Port Ansel public library has received more than 9,000 overdue books since it stopped charging late fines in the autumn.</p>
        <p>The oldest was a guide to beekeeping that had been borrowed in 1974.</p>
        <p>It arrived in a padded envelope with a jar of honey and no return address.</p>
        <p>Head librarian Tomas Ferreira said the fines had brought in only $31,000 a year and cost nearly as much to collect.</p>
        <p>The library dropped them because a survey found that one family in five stayed away for fear of owing money.</p>
        <p>Visits by children have risen 18% since the change.</p>
        <p>Borrowers must still pay for books that they lose.</p>
        <p>The library plans to open its two smallest branches on Sundays from April.</p>
      ]]></description>
    </item>
    <item>
      <title>Storm floods 140 homes in Marlow Valley</title>
      <description><![CDATA[
        <p>A storm has flooded about 140 homes in Marlow Valley after the Tern River burst its banks.</p>
        <p>Two people were injured when a wall collapsed, and both are in a stable condition, the county fire service said.</p>
        <p>The valley received 110 mm of rain in 12 hours, more than it usually gets in a month.</p>
        <p>Firefighters used boats to move 60 residents from a care home to a school on higher ground.</p>
        <p>County engineer Priya Raman said a blocked drain may have made the flooding worse.</p>
        <p>Raman said inspectors would examine the drain once the water had fallen.</p>
        <p>The main road through the valley is expected to stay closed for at least a week.</p>
        <p>The county has opened an emergency fund that offers each flooded household $1,500.</p>
      ]]></description>
    </item>
    <item>
      <title>Ansel Rovers reach their first cup final in 41 years</title>
      <description><![CDATA[
        <p>Ansel Rovers have reached their first cup final in 41 years after beating Kingsmere United 2-1.</p>
        <p>Substitute Noor Haddad scored the winning goal in the 89th minute with her first touch of the match.</p>
        <p>Haddad, a 19-year-old nursing student, joined the club in the summer after an open trial.</p>
        <p>A record crowd of 8,400 watched the game at the Quayside Ground.</p>
        <p>Coach Ellen Brandt said the team had practiced the winning corner kick all week without once scoring from it.</p>
        <p>Rovers will play Dunmore Athletic in the final next month.</p>
        <p>The club has hired 30 buses to carry supporters to the match.</p>
      ]]></description>
    </item>
  </channel>
</rss>
