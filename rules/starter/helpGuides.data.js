// Model-written from what each `source` names, read on `checked_on`. No clinician or lawyer has reviewed them.
// The Arabic is model-translated.
export const HELP_GUIDES = [
  {
    id: 'c3adfd28-45fc-58cb-95e1-bff0ba9c1641',
    order: 10,
    title_en: 'Lost or stolen passport',
    title_ar: 'فقدان جواز السفر أو سرقته',
    keywords: 'travel document, ID, theft, robbed, missing, وثيقة سفر، ضياع، ضاع، مفقود، سرقة',
    url: 'https://qa.usembassy.gov/u-s-citizen-services/passports/lost-stolen-passport/',
    source:
      'The US Embassy in Qatar, whose rules your own embassy may not share; Qatar’s Ministry of Interior, in OnlineQatar',
    checked_on: '2027-01-11',
    steps: [
      {
        text_en:
          'Report the loss at a police station, and keep the written report. Your embassy may want it in translation.',
        text_ar: 'أبلغ عن الفقدان في مركز للشرطة واحتفظ بالمحضر المكتوب. قد تطلب سفارتك ترجمة له.',
        action: 'police_station',
      },
      {
        text_en: 'Call your embassy for a new or an emergency passport. Ask about an appointment, a photo and the fee.',
        text_ar: 'اتصل بسفارتك لطلب جواز جديد أو وثيقة سفر طارئة. اسأل عن الموعد والصورة والرسوم.',
        action: 'embassy',
      },
      {
        text_en:
          'Take whatever shows who you are. If you applied in this app, your permit and any passport copy that you attached are there.',
        text_ar: 'خذ معك كل ما يثبت هويتك. إن كنت قدّمت طلبك في هذا التطبيق ففيه تصريحك وصورة الجواز إن أرفقتها.',
        action: 'permit',
      },
      {
        text_en:
          'Before you fly, ask what the passport authorities need in order to let you leave on the new document.',
        text_ar: 'قبل سفرك، اسأل عمّا تطلبه إدارة الجوازات لتغادر بالوثيقة الجديدة.',
        action: 'government_line',
      },
    ],
  },
  {
    id: 'ee64b7ab-8b8a-53c7-9688-2516ffede40b',
    order: 20,
    title_en: 'Road accident',
    title_ar: 'حادث مروري',
    keywords: 'car crash, collision, traffic, rental, hire car, سيارة، تصادم، اصطدام، مرور',
    url: 'https://dohanews.co/qatar-drivers-who-wait-too-long-to-report-accidents-face-qr1000-fine',
    source:
      'Qatar’s Ministry of Interior, in Doha News and Al Sharq; the UK Foreign Office’s travel advice, as quoted in the press',
    checked_on: '2027-01-11',
    steps: [
      {
        text_en: 'If anyone is hurt, call an ambulance first.',
        text_ar: 'إن أصيب أحد فاتصل بالإسعاف أولًا.',
        action: 'call_ambulance',
      },
      {
        text_en:
          'Tell the police at once, even of a small accident. Stay until they let you go: leaving the scene is an offence.',
        text_ar: 'أبلغ الشرطة فورًا ولو كان الحادث بسيطًا. ابقَ حتى تأذن لك، فمغادرة المكان مخالفة للقانون.',
        action: 'call_police',
      },
      {
        text_en:
          'If nobody is hurt and it is safe, photograph both cars, move them out of the traffic, and say where you are waiting.',
        text_ar: 'إن لم يُصب أحد وكان الوضع آمنًا، فصوّر السيارتين وأبعدهما عن الطريق، وأخبر الشرطة بمكان انتظارك.',
        action: 'where_i_am',
      },
      {
        text_en: 'Get the police report. The insurer will ask for it.',
        text_ar: 'احصل على تقرير الشرطة، فشركة التأمين ستطلبه.',
        action: 'police_station',
      },
    ],
  },
  {
    id: 'f2c24263-16e0-58e3-a5cc-3c49e7fff220',
    order: 30,
    title_en: 'Heat illness',
    title_ar: 'الإجهاد الحراري وضربة الشمس',
    keywords: 'heatstroke, sunstroke, exhaustion, sun, hot, dizzy, dehydration, حر، حرارة، دوخة، جفاف',
    url: 'https://hamad.qa/EN/news/2015/April/Pages/HMC-Encourages-Public-to-Take-Precautions-amid-Rising-Temperatures.aspx',
    source: 'The NHS, reviewed 2018-12-21; Hamad Medical Corporation, 2015-04-22',
    checked_on: '2027-01-11',
    steps: [
      {
        text_en:
          'If the person is confused, has a fit or passes out, call an ambulance now. Lay an unconscious person on their side, and give them nothing to drink.',
        text_ar:
          'إن كان الشخص مشوش الذهن أو أصابته تشنجات أو فقد الوعي، فاتصل بالإسعاف الآن. ضع فاقد الوعي على جنبه ولا تسقه شيئًا.',
        action: 'call_ambulance',
      },
      {
        text_en:
          'Lay them down somewhere cool and take off spare clothes. Wet their skin and fan it. If they are fully awake, give them water. Ask those nearby to help.',
        text_ar:
          'مدّده في مكان بارد وانزع ملابسه الزائدة. بلّل جلده وهوِّ عليه. اسقه ماء إن كان في كامل وعيه. اطلب العون ممن حولك.',
        action: 'phrases',
      },
      {
        text_en:
          'Stay with them. If they get worse, or are no better in 30 minutes, call an ambulance and go on cooling them.',
        text_ar: 'ابقَ معه. إن ساءت حالته أو لم يتحسن خلال 30 دقيقة، فاتصل بالإسعاف وواصل تبريده.',
        action: 'call_ambulance',
      },
      {
        text_en: 'If they are better but you are still worried, have them seen.',
        text_ar: 'إن تحسن وما زلت قلقًا فاعرضه على طبيب.',
        action: 'where_to_go',
      },
    ],
  },
  {
    id: 'c1cdba7e-1c64-5d10-b70e-95e89affb828',
    order: 40,
    title_en: 'Lost child',
    title_ar: 'طفل مفقود',
    keywords: 'missing kid, son, daughter, طفلي، ابني، ابنتي، ضائع، تائه',
    url: 'http://jjcouncil.countyofkane.org/child-safety',
    source:
      'General advice, not Qatar’s own: Kane County Juvenile Justice Council; the US National Center for Missing & Exploited Children, in NewsNation',
    checked_on: '2027-01-11',
    steps: [
      {
        text_en:
          'Call their name, and look first at any water nearby. Tell the nearest staff or guard at once, so that the exits are watched.',
        text_ar: 'نادِ باسمه، وابحث أولًا عند أي ماء قريب. أخبر أقرب موظف أو حارس فورًا لتُراقب المخارج.',
        action: 'phrases',
      },
      {
        text_en:
          'Then call the police without waiting. Give the child’s name, age, height and clothes, and have a recent photo ready.',
        text_ar: 'ثم اتصل بالشرطة دون انتظار. اذكر اسم الطفل وعمره وطوله وملابسه، وجهّز صورة حديثة له.',
        action: 'call_police',
      },
      {
        text_en: 'Tell them when and where you last saw the child.',
        text_ar: 'أخبرهم متى وأين رأيت الطفل آخر مرة.',
        action: 'where_i_am',
      },
    ],
  },
  {
    id: 'decf9b56-8286-5ea2-bd59-58d54dcf70eb',
    order: 50,
    title_en: 'Trouble at sea or in the desert',
    title_ar: 'مشكلة في البحر أو الصحراء',
    keywords:
      'drowning, swimming, boat, coast guard, dunes, sand, stuck, stranded, breakdown, tide, rescue, غرق، سباحة، قارب، رمال، تغريز، إنقاذ',
    url: 'https://dohanews.co/qatars-moi-offers-safety-tips-for-residents-during-peak-swimming-season',
    source:
      'Qatar’s Ministry of Interior, in Doha News, 2015; Gulf Times, on the tides; Survival World, on staying with a vehicle',
    checked_on: '2027-01-11',
    steps: [
      {
        text_en: 'Call for help early. The emergency number also serves the sea and the desert.',
        text_ar: 'اطلب النجدة مبكرًا. رقم الطوارئ يخدم البحر والصحراء أيضًا.',
        action: 'call_police',
      },
      {
        text_en: 'Read out your coordinates, since there is no street to name.',
        text_ar: 'اقرأ لهم إحداثياتك، فلا شارع تذكره.',
        action: 'where_i_am',
      },
      {
        text_en:
          'In the water, keep calm, stay afloat and wave. Do not swim out to someone who is drowning unless you are trained: call.',
        text_ar: 'في الماء، اهدأ وابقَ طافيًا ولوّح بيدك. لا تسبح نحو غريق ما لم تكن مدرّبًا، بل اتصل.',
        action: 'call_ambulance',
      },
      {
        text_en:
          'In the desert, stay by the car, in its shade, and keep your water for drinking. By the shore, wait above the tide, which can come far inland. Text your people where you are.',
        text_ar:
          'في الصحراء، ابقَ عند السيارة وفي ظلها واحتفظ بالماء للشرب. قرب الشاطئ انتظر في مكان أعلى من المد، فقد يتوغل بعيدًا. أرسل موقعك إلى أهلك.',
        action: 'medical_cards',
      },
    ],
  },
  {
    id: '16b654f4-8a4c-5349-8ac1-fae33072f776',
    order: 60,
    title_en: 'Medicine has run out',
    title_ar: 'نفاد الدواء',
    keywords: 'medication, prescription, pills, tablets, insulin, inhaler, أدوية، وصفة، حبوب، علاج',
    url: 'https://www.justlanded.com/english/Qatar/Qatar-Guide/Health/Medicines',
    source:
      'Just Landed’s guide to Qatar; Doha Guides, 2024-02-02; Hamad Medical Corporation, in The Peninsula, 2024-04-10',
    checked_on: '2027-01-11',
    steps: [
      {
        text_en:
          'Find the medicine’s generic name and dose, since brands differ between countries. Take the box and your prescription.',
        text_ar: 'اعرف الاسم العلمي للدواء وجرعته، فالأسماء التجارية تختلف بين البلدان. خذ معك العلبة والوصفة.',
        action: 'medical_cards',
      },
      {
        text_en: 'Ask a pharmacist. Many hospitals have a pharmacy that stays open all night.',
        text_ar: 'اسأل صيدليًا. في كثير من المستشفيات صيدلية تعمل طوال الليل.',
        action: 'pharmacy',
      },
      {
        text_en:
          'A foreign prescription may not be accepted, and some medicines are controlled in Qatar. Ask where a doctor can see you.',
        text_ar: 'قد لا تُقبل الوصفة الأجنبية، وبعض الأدوية مقيّد في قطر. اسأل أين يمكن أن يراك طبيب.',
        action: 'health_line',
      },
      {
        text_en: 'If it cannot wait for an appointment, go to urgent care.',
        text_ar: 'إن كان الأمر لا يحتمل انتظار موعد فتوجه إلى الرعاية العاجلة.',
        action: 'where_to_go',
      },
    ],
  },
  {
    id: 'c883e45c-0533-54f9-8822-62b64ad3e2aa',
    order: 70,
    title_en: 'Lost phone or bank card',
    title_ar: 'فقدان الهاتف أو البطاقة المصرفية',
    keywords: 'stolen mobile, wallet, purse, credit card, debit card, theft, جوال، محفظة، سرقة، ضياع، ائتمان',
    url: 'https://traveloni.com/blog/phone-lost-stolen-traveling/',
    source: 'General advice, not Qatar’s own: Angloinfo; Traveloni; TripProf',
    checked_on: '2027-01-11',
    steps: [
      {
        text_en:
          'Have your bank stop the cards. Lock the phone from another device, with Apple’s or Google’s finder. Change your email’s password, and sign the phone out of this app.',
        text_ar:
          'اطلب من مصرفك إيقاف البطاقات. اقفل الهاتف من جهاز آخر بخدمة العثور من Apple أو Google. غيّر كلمة مرور بريدك، وأخرج الهاتف من هذا التطبيق.',
        action: 'devices',
      },
      {
        text_en: 'Have your operator block the SIM. A local one will keep you in touch meanwhile.',
        text_ar: 'اطلب من مشغّلك إيقاف الشريحة. تبقيك شريحة محلية على اتصال في هذه الأثناء.',
        action: 'connect',
      },
      {
        text_en:
          'Report it to the police, with the phone’s IMEI number from its box if you have it. Keep the report for your insurer.',
        text_ar: 'أبلغ الشرطة، واذكر رقم IMEI المكتوب على علبة الهاتف إن توفر. احتفظ بالمحضر لشركة التأمين.',
        action: 'police_station',
      },
    ],
  },
  {
    id: 'a633084d-76f8-50cd-8174-7f9d17fe7553',
    order: 80,
    title_en: 'Overstaying a visa',
    title_ar: 'تجاوز مدة التأشيرة',
    keywords: 'overstay, expired permit, extend, extension, fine, انتهاء، تمديد، غرامة، مخالفة',
    url: 'https://wud.qa/visitors-should-extend-on-arrival-visa-online-says-moi/',
    source:
      'Qatar’s Airport Passports Department, in Gulf Times (undated); qatarimmigration.org, which is not an official site',
    checked_on: '2027-01-11',
    steps: [
      {
        text_en: 'Find your last allowed day, and whether your kind of entry can be extended.',
        text_ar: 'اعرف آخر يوم مسموح لك به، وهل يمكن تمديد نوع دخولك.',
        action: 'entry_rule',
      },
      {
        text_en:
          'Ask for an extension before that day, on the Ministry of Interior’s website. After it there is a fine, reported as QAR 200 a day, and you may be kept from leaving until it is paid. Ask for today’s amount.',
        text_ar:
          'اطلب التمديد قبل ذلك اليوم في موقع وزارة الداخلية. بعده تُفرض غرامة، ذُكر أنها 200 ر.ق عن كل يوم، وقد تُمنع من المغادرة حتى تسددها. اسأل عن قيمتها الحالية.',
        action: 'government_line',
      },
      {
        text_en: 'If you cannot leave or cannot pay, ask your embassy for advice.',
        text_ar: 'إن تعذّرت عليك المغادرة أو الدفع فاطلب مشورة سفارتك.',
        action: 'embassy',
      },
    ],
  },
];
