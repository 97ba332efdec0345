import { arabicPlural } from '../resources.js';

export default {
  transit: {
    modes: { metro: ['Metro', 'المترو'], tram: ['Tram', 'الترام'], bus: ['Bus', 'الحافلات'] },
    stopKinds: {
      metro: ['Metro station', 'محطة مترو'],
      tram: ['Tram stop', 'محطة ترام'],
      bus: ['Bus stop', 'موقف حافلات'],
    },
    search: ['Search stations', 'ابحث عن محطة'],
    showAll: ['Show all stations', 'عرض كل المحطات'],
    searchForMore: [
      'Showing {{shown}} stops. Search to find the others.',
      'تُعرض {{shown}} محطة. ابحث للعثور على غيرها.',
    ],
    moreLines: ['More lines: {{more}}', 'خطوط أخرى: {{more}}'],
    noTimetable: ['No timetable is available', 'لا يتوفر جدول مواعيد'],
    ride: ['Book a ride', 'احجز سيارة'],

    station: ['Station', 'المحطة'],
    noStation: ['This station is not in the timetable', 'هذه المحطة ليست في جدول المواعيد'],
    departures: ['Next departures', 'الرحلات القادمة'],
    noDepartures: ['Nothing leaves from here today or tomorrow', 'لا رحلات من هنا اليوم أو غدًا'],
    later: ['Later departures', 'رحلات لاحقة'],
    startHere: ['Start from here', 'ابدأ من هنا'],
    towards: ['Towards {{name}}', 'باتجاه {{name}}'],
    about: ['about {{time}}', 'نحو {{time}}'],
    in: ['in {{time}}', 'بعد {{time}}'],
    now: ['now', 'الآن'],
    suspendedLine: ['{{name}} – suspended', '{{name}} – متوقف'],
    estimated: [
      'Times marked “about” are estimates, in Qatar time. Check the boards at the station.',
      'المواعيد المسبوقة بكلمة «نحو» تقديرية وبتوقيت قطر. راجع اللوحات في المحطة.',
    ],

    planRoute: ['Plan route', 'خطّط مسارك'],
    ends: { from: ['From', 'من'], to: ['To', 'إلى'] },
    ask: { from: ['Where do you start?', 'من أين تبدأ؟'], to: ['Where are you going?', 'إلى أين تذهب؟'] },
    choose: {
      from: ['Choose a starting point', 'اختر نقطة الانطلاق'],
      to: ['Choose a place or station', 'اختر مكانًا أو محطة'],
    },
    arrive: ['Arrive at {{time}}', 'الوصول {{time}}'],
    leave: ['Leave at {{time}}', 'الانطلاق {{time}}'],
    walkInstead: ['Walking is quickest', 'المشي هو الأسرع'],
    longWait: [
      'Nothing runs for {{wait}}. The next journey starts at {{time}}.',
      'لا توجد رحلات لمدة {{wait}}. تبدأ الرحلة التالية {{time}}.',
    ],
    overForToday: [
      'The day’s last service has gone. The next journey starts at {{time}}, {{wait}} later.',
      'فاتت آخر رحلات اليوم. تبدأ الرحلة التالية {{time}}، بعد {{wait}}.',
    ],
    steps: {
      walk: ['Walk to {{name}}', 'امشِ إلى {{name}}'],
      ride: ['Board at {{name}}', 'اركب من {{name}}'],
      change: ['Change at {{name}}', 'بدّل في {{name}}'],
      walkBetween: ['walk {{km}} to {{name}}', 'امشِ {{km}} إلى {{name}}'],
      alight: ['Get off at {{name}}', 'انزل في {{name}}'],
    },
    stops: [{ one: '1 stop', other: '{{count}} stops' }, arabicPlural('محطة واحدة', 'محطتان', 'محطات', 'محطة', 'محطة')],
    noStopNearby: ['No transit nearby', 'لا توجد مواصلات عامة قريبة'],
    noStopAt: {
      from: [
        'There is no stop within a {{km}} walk of your starting point.',
        'لا توجد محطة على مسافة {{km}} مشيًا من نقطة انطلاقك.',
      ],
      to: [
        'There is no stop within a {{km}} walk of your destination.',
        'لا توجد محطة على مسافة {{km}} مشيًا من وجهتك.',
      ],
      both: [
        'There is no stop within a {{km}} walk of either end.',
        'لا توجد محطة على مسافة {{km}} مشيًا من نقطة الانطلاق أو الوجهة.',
      ],
    },
    noJourney: ['No journey found', 'لم نجد رحلة'],
    noJourneyHint: [
      'No lines join these two points with at most one change, within a day of this time.',
      'لا توجد خطوط تصل بين النقطتين بتبديل واحد على الأكثر، خلال يوم من هذا الوقت.',
    ],
    isSuspended: ['{{name}} is suspended.', '{{name}} متوقف.'],
  },
};
