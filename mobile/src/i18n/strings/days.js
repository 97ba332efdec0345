export default {
  days: {
    sunset: ['Sunset {{time}}', 'الغروب {{time}}'],
    iftar: ['Iftar {{time}}', 'الإفطار {{time}}'],
    prayerTimes: ['Prayer times', 'مواقيت الصلاة'],
    prayerSource: [
      'Calculated for Doha. A mosque may call a few minutes earlier or later.',
      'محسوبة لمدينة الدوحة. قد يختلف أذان المسجد بضع دقائق.',
    ],
    prayers: {
      fajr: ['Fajr', 'الفجر'],
      sunrise: ['Sunrise', 'الشروق'],
      dhuhr: ['Dhuhr', 'الظهر'],
      asr: ['Asr', 'العصر'],
      maghrib: ['Maghrib (sunset)', 'المغرب'],
      isha: ['Isha', 'العشاء'],
    },
    expected: ['{{holiday}} (expected)', '{{holiday}} (متوقع)'],
    holidays: {
      ramadan: [
        '{{holiday}}: hours may differ. Eat and drink in private until sunset.',
        '{{holiday}}: قد تختلف ساعات العمل. لا تأكل أو تشرب علنًا قبل الغروب.',
      ],
      eid: ['{{holiday}}: hours may differ.', '{{holiday}}: قد تختلف ساعات العمل.'],
      national: ['{{holiday}}: a public holiday.', '{{holiday}}: عطلة رسمية.'],
    },
    friday: [
      'Friday starts late, and businesses shut for the {{time}} prayer.',
      'يبدأ يوم الجمعة متأخرًا، وتُغلق المحال لصلاة الساعة {{time}}.',
    ],
    summer: ['Very hot outdoors {{hours}}.', 'الحر شديد في الخارج {{hours}}.'],
    usualHours: [
      'These are its usual hours, which may differ in {{holiday}}.',
      'هذه ساعاته المعتادة، وقد تختلف في {{holiday}}.',
    ],
    fixed: ['Fixed', 'ثابتة'],
    travelTime: ['{{time}} of travel', 'التنقل: {{time}}'],
    legs: {
      walk: ['{{km}} · about {{time}} on foot', '{{km}} · نحو {{time}} مشيًا'],
      drive: ['{{km}} · about {{time}} by car', '{{km}} · نحو {{time}} بالسيارة'],
      transit: ['About {{time}} by metro or tram', 'نحو {{time}} بالمترو أو الترام'],
      noRoad: [
        'No road: go by four-wheel drive or with a tour',
        'لا طريق معبّد: اذهب بسيارة دفع رباعي أو مع رحلة منظمة',
      ],
      wayTo: ['The way to {{name}}', 'الطريق إلى {{name}}'],
      best: ['Whichever is best', 'الأنسب تلقائيًا'],
      noTransit: ['No metro or tram joins these two.', 'لا مترو أو ترام بين هذين المكانين.'],
    },
    warnings: {
      closed_all_day: ['Closed on {{day}}.', 'مغلق يوم {{day}}.'],
      closed_at_time: ['Closed at this time. Open {{hours}}.', 'مغلق في هذا الوقت. يفتح {{hours}}.'],
      past_closing: ['It closes at {{time}}, before your stay ends.', 'يُغلق الساعة {{time}} قبل نهاية زيارتك.'],
      backwards: ['This is earlier than the {{before}} stop above it.', 'وقتها أبكر من محطة {{before}} التي قبلها.'],
      too_tight: ['Too little time: you would be about {{short}} late.', 'الوقت لا يكفي: ستتأخر نحو {{short}}.'],
      fasting: [
        'In Ramadan many restaurants open only for iftar, at {{time}}.',
        'في رمضان لا تفتح مطاعم كثيرة إلا عند الإفطار الساعة {{time}}.',
      ],
      friday_prayer: [
        'Businesses shut for 90 minutes around the Friday prayer at {{time}}.',
        'تُغلق المحال 90 دقيقة لصلاة الجمعة الساعة {{time}}.',
      ],
      friday_morning: [
        'On Friday many places open only after the {{time}} prayer.',
        'يوم الجمعة لا تفتح أماكن كثيرة إلا بعد صلاة الساعة {{time}}.',
      ],
      heat: [
        'This is outdoors, and it is very hot until about {{time}}.',
        'المكان مكشوف، والحر شديد حتى نحو {{time}}.',
      ],
      away: ['By your flights, you are not in Qatar on this day.', 'بحسب رحلاتك الجوية لن تكون في قطر هذا اليوم.'],
      before_arrival: [
        'After your flight you are free from about {{time}}.',
        'بعد رحلتك الجوية تتفرغ نحو الساعة {{time}}.',
      ],
      late_for_flight: ['You would reach the airport about {{short}} late.', 'ستصل إلى المطار متأخرًا نحو {{short}}.'],
      no_transit: ['No metro or tram runs here at this time.', 'لا مترو أو ترام إلى هنا في هذا الوقت.'],
    },
    fixes: {
      day: ['Move to {{day}}', 'انقل إلى {{day}}'],
      dayAndTime: ['Move to {{day}}, {{time}}', 'انقل إلى {{day}}، {{time}}'],
      time: ['Change to {{time}}', 'غيّر إلى {{time}}'],
      stay: ['Stay {{stay}}', 'اجعل الزيارة {{stay}}'],
      stayBefore: ['Stay {{stay}} at the stop before', 'اجعل الزيارة السابقة {{stay}}'],
      sort: ['Sort by time', 'رتّب حسب الوقت'],
      edit: ['Change this stop', 'عدّل هذه المحطة'],
      way: ['Go the best way', 'اختر الطريقة الأنسب'],
    },
    changed: {
      stay: ['Stay changed to {{stay}}', 'صارت الزيارة {{stay}}'],
      way: ['Way changed', 'تغيّرت طريقة التنقل'],
    },
    tidy: {
      action: ['Tidy this day', 'رتّب هذا اليوم'],
      saves: ['Saves {{saved}}', 'يوفّر {{saved}}'],
      keeps: [
        '{{after}} instead of {{before}}. Where the day starts and your times stay as they are.',
        '{{after}} بدلًا من {{before}}. تبقى بداية يومك وأوقاتك كما هي.',
      ],
      accept: ['Use this order', 'اعتمد هذا الترتيب'],
      done: ['Tidied: {{saved}} shorter', 'تم الترتيب: أقصر بمقدار {{saved}}'],
      already: ['No shorter order was found for this day', 'لم نجد ترتيبًا أقصر لهذا اليوم'],
    },
  },
};
