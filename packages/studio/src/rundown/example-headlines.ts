/**
 * Made-up headlines, one a line, by topic. The digit is how much each matters: 5 leads a national bulletin, 4 leads its
 * own section, 3 is ordinary news, 2 is light or niche, and 1 is not news. They are model-labelled.
 */
export const EXAMPLE_HEADLINES = {
  world: `
5 Air strike on crowded market kills 40
5 Earthquake kills hundreds as rescuers dig through rubble
5 Death toll rises to 75 after floods and landslides
5 Army launches ground offensive as thousands flee the border
5 Ceasefire agreed after months of fighting
5 Missiles hit the capital overnight, killing at least 12
5 Gunman kills nine at a school
5 Passenger jet crashes with 160 on board
5 Prime minister resigns after losing confidence vote
5 Opposition wins general election in a landslide
5 President impeached by parliament
5 Military seizes power in a coup
5 Security forces kill dozens of protesters, rights group says
5 Supreme Court strikes down abortion law
5 Hurricane makes landfall, leaving millions without power
5 Wildfires force 100,000 people to leave their homes
5 Suicide bomber kills 30 at a mosque
5 WHO declares global emergency as virus spreads
5 Nuclear talks end with a framework agreement
5 Famine declared as aid runs out for millions
5 Government shuts down after Congress fails to pass a budget
5 Riot police storm campus as mass protests paralyse the city
5 Key witness testifies against the president in Congress
5 Israel strikes targets in Lebanon after rocket fire
5 Russia and Ukraine open peace talks
5 Ferry sinks, leaving 90 migrants dead or missing
4 Senate passes sweeping health care bill
4 US imposes new sanctions over missile programme
4 North Korea fires ballistic missile into the sea
4 White House reverses decades of policy on disputed territory
4 UN Security Council condemns annexation
4 Hostages freed in prisoner exchange with militants
4 Soldiers killed in ambush by insurgents
4 Former president charged with corruption
4 Federal judge blocks the administration's asylum ban
4 Party leaders clash in first televised election debate
4 New prime minister sworn in
4 Former president and Nobel laureate dies at 91
4 Toxic smog closes schools across the capital
4 Nationwide strike halts trains and flights
4 NATO leaders agree to raise defence spending
4 China warns Washington over Taiwan arms sale
4 Leaked files reveal mass detention of minorities
4 Prosecutors drop inquiry into whistleblower
4 Rescuers search for 14 missing after avalanche
4 Climate summit ends with deal to cut emissions
4 Three dead in shooting at a shopping centre
4 Drought leaves millions short of water
3 Man pleads guilty to plotting attack on a judge
3 Police arrest suspect in murder of student
3 Mayor charged with taking bribes
3 City council approves new housing plan
3 Senator says she is considering a run for president
3 Minister's spokesman to step down
3 Ambassador summoned over remarks
3 Leaders pledge closer ties during state visit
3 Teachers vote to strike over pay
3 Hospital waiting lists reach a record
3 Bridge reopens after two years of repairs
3 Missing child found safe after three days
3 Driver jailed for eight years over fatal crash
3 Poll shows governor's lead narrowing
3 Congressman criticised for offensive post
3 Residents told to boil tap water
3 Asylum seekers describe life in limbo
3 Fact check: did the minister really say that?
3 What the election result means for Europe
2 Opinion: The party has lost its way
2 The arrogance of our ruling class
2 Why the president's critics are wrong
2 Letters: readers on the parking debate
2 Video shows moment officer pulls dog from frozen lake
2 Town's new tourism slogan is mocked online
2 Embassy's famous cat dies at 17
2 Man arrested after riding lawnmower to the pub
2 Crowds celebrate carnival with parades and fireworks
2 The village where everyone shares a surname
2 Meet the woman who has swum every lake in the county
2 Museum returns ancient statue
2 Retired diplomat and memoirist dies at 96
2 Road closed for resurfacing this weekend
1 Your morning briefing: five things to know today
1 The week in pictures`,
  business: `
5 Central bank raises interest rates to a 20-year high
5 Stock markets crash as recession fears spread
5 US and China raise tariffs as trade war escalates
5 Major bank collapses, prompting emergency rescue
4 Inflation jumps to 7% as food and fuel prices climb
4 Economy shrinks for a second quarter
4 Unemployment rises as employers cut 200,000 jobs
4 Trade deal signed after years of negotiation
4 Oil prices surge after supply is cut
4 Carmaker to close three plants and cut 14,000 jobs
4 Drug giant agrees $60 billion takeover of rival
4 Airline collapses, stranding 150,000 passengers
4 Regulator grounds jets after safety failures
4 Finance minister unveils tax rises in budget
3 Retailer's shares fall after it misses sales forecast
3 Bank fined $400 million for money laundering failures
3 Start-up under investigation by state prosecutors
3 Chief executive ousted after board dispute
3 Airline orders 50 planes in $6 billion deal
3 Studio rejects takeover bid
3 Stocks edge higher as investors await earnings
3 House prices fall for a third month
3 Quarterly profit beats expectations
3 Bitcoin falls 12% in a day
3 Factory workers ratify new contract
2 Software start-up raises $12 million
2 Three stocks that analysts like right now
2 What founders get wrong about leadership
2 Column: The merger nobody asked for
2 A chief executive on culture, values and his morning routine
1 Before the bell: Monday's links
1 Five ways to grow your small business with email marketing`,
  tech: `
4 Hackers steal records of 100 million customers
4 Government sues search giant to break up its monopoly
4 Cyberattack shuts down hospitals and pipelines
4 EU passes landmark law on artificial intelligence
4 Country bans social media for children under 16
4 Global outage takes down banks, airlines and websites
3 Apple unveils new iPhone with faster chip
3 AI lab releases its most powerful model
3 Regulator opens privacy probe into social network
3 Security flaw exposes millions of routers
3 Chip shortage delays consoles and laptops
3 Streaming service blames demand for launch problems
3 Self-driving taxis approved for city streets
3 Tech firm lays off 3,000 staff
3 Police use of facial recognition ruled unlawful
2 Carmaker shows electric concept SUV at motor show
2 Review: a fine laptop with a poor battery
2 Hands-on with the new foldable phone
2 Messaging app adds dark mode in latest update
2 Leak hints at next year's smartwatch design
2 Video game sequel gets a release date and trailer
2 Version 3.2 of the programming language is out
2 I switched to a mechanical keyboard and I love it
1 The best wireless earbuds you can buy
1 How to free up storage on your phone
1 Ten apps that you should install today
1 Our favourite gadgets of the year`,
  science: `
4 Astronauts land on the Moon
4 First vaccine against deadly disease is approved
4 Last year was the hottest on record, scientists say
4 Nobel Prize in medicine awarded for gene therapy
4 Measles outbreak kills dozens of children
4 Fusion reactor produces more energy than it uses
3 Telescope finds water on a distant planet
3 Rocket launches new crew to the space station
3 Probe sends back closest images of an asteroid
3 Study links poor sleep to dementia risk
3 Trial drug slows cancer in early results
3 Glaciers are melting faster than expected
3 Fossil reveals new species of dinosaur
3 Endangered whales return to the bay
3 Physicists measure particle with record precision
3 Patient diagnosed with rare infection after trip abroad
3 Archaeologists uncover Roman villa
2 Doctors describe bizarre case of man allergic to his own sofa
2 Why do cats purr?
2 How to see this week's meteor shower
2 Notes from my first week of teaching this term
1 Seven habits for a flatter stomach`,
  sports: `
4 France win the World Cup final on penalties
4 Chiefs win the Super Bowl in overtime
4 United crowned league champions after final-day victory
4 Teenager beats top seed to win Wimbledon title
4 Sprinter takes Olympic gold in world record time
4 Celtics clinch NBA championship in game seven
4 England win the Ashes with a last-wicket stand
4 Rovers stun the holders to lift the cup
4 Driver seals Formula One world title
4 Country banned from the Olympics for doping
3 Club sacks manager after five years
3 City beat rivals 3-1 to go top of the table
3 Wales qualify for the finals with 2-0 win
3 Star quarterback out for the season with knee injury
3 Striker joins Madrid for record fee
3 Champion reaches the semi-final in straight sets
3 League suspends player for six games
3 Guard scores 41 as Lakers beat Suns
3 Golfer leads by two after third round
2 Winger scores twice in midweek hockey win
2 State routs Tech in college football
2 Coach says team must improve in defence
2 Linebacker hits back at rival's comments
2 Transfer rumours: who could leave in January
2 Pitcher returns to training
2 Five takeaways and player ratings from Sunday's game
2 Power rankings, week nine
1 Fantasy football: who to start and sit
1 Odds, picks and predictions for tonight's game
1 High school track meet results
1 Kick-off time, TV channel and how to stream the match`,
  food: `
4 Salad recalled nationwide after E. coli outbreak
3 Coffee prices hit a record after poor harvest
3 Regulator bans food dye
3 Restaurant chain files for bankruptcy
3 Michelin awards three stars to a village restaurant
2 Celebrated chef opens a bistro
2 The history of the dumpling
2 Restaurant review: fine noodles, slow service
2 Burger chain brings back a cult sandwich
2 The science of a good sourdough crust
1 Easy lemon chicken traybake recipe
1 Homemade plum chutney
1 25 cosy soups to make this winter
1 The only chocolate cake you will ever need`,
  'personal-finance': `
4 Mortgage rates reach their highest in 15 years
4 State pension age to rise to 68
3 Energy bills to go up by 10% in April
3 Tax agency raises retirement contribution limits
3 Student loan repayments restart next month
3 Banks warn of new text message scam
2 How much should you keep in an emergency fund?
2 How one couple paid off their debt in two years
2 What to know before you file your taxes
2 Is it better to rent or buy?
1 The best credit cards for travel rewards
1 Nine easy ways to save money`,
  culture: `
4 Oscar-winning screen legend dies at 90
3 Low-budget drama wins best picture at the Oscars
3 Hollywood writers go on strike
3 Film producer convicted of sexual assault
3 Novelist wins the Booker Prize
3 Prince steps back from royal duties after scandal
3 Broadcaster cancels late-night show after political row
2 Singer announces new album and world tour
2 Superhero sequel tops the weekend box office
2 Pop star feuds with her record label
2 Contestant voted off reality show in shock result
2 Actor opens up about his divorce
2 Film review: a slow but lovely romance
2 How a forgotten song became a hit
2 First trailer for the fantasy series is here
2 An author on grief, gardens and her new book
2 The trend that took over fashion week
1 Actress stuns in red dress on holiday
1 Model shows off her figure in new Instagram photos
1 Fans go wild over star's new haircut
1 Celebrity couple spotted holding hands
1 The 20 best films to stream this month
1 A dreamy weekend at a luxury spa hotel
1 Six beautiful homes for sale by the sea
1 How to declutter your wardrobe
1 A prayer and a thought for today
1 Your stars for the week ahead`,
};

/** Made-up advertisements and press releases. */
export const EXAMPLE_PROMOTIONS = `
Save $80 on this robot vacuum today only
The best Black Friday deals on TVs, laptops and more
These noise-cancelling headphones are at their lowest price ever
Get 40% off a lifetime VPN subscription
Early holiday sale: tablets from $99, games and smart speakers
Daily deals: discounts on phones, chargers and monitors
Use this promo code for free shipping
Amazon shoppers love this $25 fleece, and it is on sale
Gift guide: 30 presents for everyone on your list
Enter our giveaway to win a new console
Buy one, get one free on all mattresses this weekend
Sign up today and claim a $200 betting bonus
Last chance to buy early-bird tickets for our conference
Subscribe now and get three months free
Register for our free webinar on cloud security
Download our white paper on digital transformation
Shop our new autumn collection
Call our friendly team today for a free quote
Why our award-winning service is right for your business
Norvia Announces Strategic Partnership with Teldex to Deliver Innovative Solutions
Brightpath Appoints Industry Veteran Jane Doe as Chief Marketing Officer
Zentek Names John Roe Vice President of Global Sales
Welcoming our new chief executive to the team
Corvex Launches Next-Generation Platform to Empower Enterprise Customers
Altura Recognized as a Leader in Customer Experience for Third Consecutive Year
Lumio Wins Prestigious Innovation Award
Datacore to Present at Upcoming Investor Conference
Helix Inc. Declares Quarterly Dividend and Schedules Earnings Call
Global Widget Market Size to Reach $9.4 Billion by 2032, Growing at 6.1% CAGR
Shareholder Alert: Law Firm Reminds Investors of Class Action Deadline
We are excited to announce our newest product
Optiva Expands Its Industry-Leading Portfolio with New Cloud Offering
Meet us at booth 412 at this year's trade show
Case study: how a customer boosted sales with our software`;
