import { table } from './words.ts';

/** Names and acronyms that eSpeak gets wrong, each respelled so that it gets them right. */
export const BUILT_IN = table(`
  Xi Jinping = Shee Jin-ping; Xi = Shee; Xinjiang = Shin-jahng; Xinhua = Shin-hwah; Xiaomi = Shau-mee; Guangzhou = Gwahng-joe
  Huawei = Wah-way; Uyghur, Uighur = Weegur; Uyghurs, Uighurs = Weegurs; Li Qiang = Lee Chyahng; Qwen = Kwen
  Kyiv = Keev; Lviv = Luh-veev; Kharkiv = Kar-keev; Zelenskyy, Zelenskiy = Zelensky; Putin = Pootin
  Zaporizhzhia = Zah-po-reezha; Macron = Mah-krohn; Merz = Mairts; Erdogan, Erdoğan = Air-doh-wahn; Türkiye = Turkey-yeh
  Sinn Féin, Sinn Fein = Shin Fayn; Taoiseach = Teeshock; Keir = Keer; Davos = Dah-vohss; Ceuta = Say-oota
  Hamas = Hah-mahss; Hezbollah = Hez-bo-lah; Houthi = Hoothee; Houthis = Hoothees; Netanyahu = Net-ahn-yah-hoo
  Khamenei = Hah-meh-nay-ee; Qatar = Kuh-tar; Rafah = Rah-fah; Niger = Nee-zhair; Sheinbaum = Shinebaum; Milei = Mee-lay
  Maduro = Mah-doo-roh; Buttigieg = Boota-judge; Kamala = Kommala; Tucson = Too-sahn; Mbappé, Mbappe = Em-bah-pay
  Djokovic = Joko-vitch; Nadella = Nuh-della; Bezos = Bay-zohss; Porsche = Porsha; Nike = Nigh-kee; Linux = Linnux
  El País, EL PAÍS, El Pais = El Pah-eece; Stratechery = Struh-teckery; Nikkei = Nee-kay; NVIDIA = Nvidia
  COVID, Covid = Kohvid; OPEC, Opec = Oh-peck; UNESCO, Unesco = Yoo-nesko; UNICEF, Unicef = Yoo-nee-seff
  UNRWA, Unrwa = Unrah; ASEAN, Asean = Ah-see-ahn; FEMA = Feema; NOAA = Noah; ISIS = Eye-sis; UEFA, Uefa = Yoo-eigh-fa
  USAID = U.S.A.I.D; NASDAQ = Nasdaq; FTSE = Footsie; S&P = S and P; AT&T = A.T and T; NAACP = N double A C.P
  NCAA = N.C double A; AAA = triple A; IEEE = I triple E; JPEG = Jay-peg; OLED = Oh-led; JSON = Jayson; CAPTCHA = Cap-cha; ASCII = Asky
  LiDAR, LIDAR, lidar = Lie-dar; SaaS = sass; iOS = eye O.S; xAI = X.A.I; mRNA = M.R.N.A; WiFi = Wi-Fi; OK = okay
  CRISPR = Crisper; GCHQ = G.C.H.Q; AfD = A.F.D; DoJ = D.O.J; DoD = D.O.D; MoD = M.O.D; MoU = M.O.U; IoT = I.O.T
  .NET = dot net; Node.js = Node J.S; Yahoo! = Yahoo`);
