// The Arabic is model-translated.
export const NOTES = [
  {
    id: '558c860a-1750-5a13-a473-ef50b24ec445',
    key: 'official_portal',
    url: 'https://hayya.qa/',
    text_en:
      'Many nationalities need no permit in advance, and the rules change. Check yours on the official Hayya portal first.',
    text_ar: 'لا تحتاج جنسيات كثيرة إلى تصريح مسبق، والقواعد تتغير. تحقق من وضعك أولًا في بوابة «هيّا» الرسمية.',
  },
  {
    id: 'fa70033a-a195-50b6-8005-61e26556b12b',
    key: 'permit_processing_time',
    text_en: 'No processing time has been published here yet. Apply well before you travel.',
    text_ar: 'لم تُنشر هنا مدة المعالجة بعد. قدّم طلبك قبل سفرك بوقت كافٍ.',
  },
  {
    id: '62a6c2fc-c682-5d96-91c4-0ac1c4a77c35',
    key: 'support_contact',
    text_en: 'The operator of this app has not added a contact address yet.',
    text_ar: 'لم يُضف مشغّل هذا التطبيق عنوانًا للتواصل بعد.',
  },
  {
    id: 'f77b2920-03f9-5568-b9ef-9aa5b39f3012',
    key: 'coverage_5g',
    text_en:
      "5G depends on your phone, your offer and where you are. Check the operator's coverage before you buy, above all for desert trips.",
    text_ar: 'تعتمد شبكة الجيل الخامس على هاتفك وباقتك ومكانك. تحقق من تغطية المشغّل قبل الشراء، وخاصة لرحلات الصحراء.',
  },
  {
    id: 'e3a4816d-8d72-52ab-8d8e-2fabe51ce333',
    key: 'video_calls',
    text_en:
      "Video calls go through your own calling apps. These were restricted in Qatar from 2017 to 2020, and today's position is not confirmed, so try yours when you arrive.",
    text_ar:
      'تُجرى مكالمات الفيديو عبر تطبيقات الاتصال لديك. كانت هذه التطبيقات مقيّدة في قطر من 2017 إلى 2020، ووضعها اليوم غير مؤكد، فجرّب تطبيقك عند وصولك.',
  },
  {
    id: 'b43846ee-4972-55ba-8f22-2f0f2e4a3418',
    key: 'deaf_line',
    phone: '992',
    text_en: 'Emergency line for deaf callers, by SMS or video',
    text_ar: 'خط الطوارئ للصم، بالرسائل النصية أو الفيديو',
  },
  {
    id: '79de5b39-b311-5fc5-8446-898da04267a1',
    key: 'health_line',
    phone: '16000',
    text_en: 'Government health line, 24 hours',
    text_ar: 'الخط الصحي الحكومي، على مدار الساعة',
  },
  {
    id: '8cf50e70-a2bd-5b2d-8ca7-c496c4b2f543',
    key: 'poison_centre',
    phone: '+97440031111',
    text_en: 'Poison centre',
    text_ar: 'مركز السموم',
  },
  {
    id: 'e027b068-57e8-5bba-86c6-d4fb1da4ef1f',
    key: 'government_line',
    phone: '109',
    text_en: 'Government contact centre, 24 hours',
    text_ar: 'مركز الاتصال الحكومي، على مدار الساعة',
  },
  {
    id: 'f42480e4-1842-5be9-ac4a-b0797abc7dd6',
    key: 'transit_fares',
    text_en:
      'A metro or tram ride costs QAR 2, and a day pass QAR 6. Part of the tram was reported suspended in November 2026.',
    text_ar: 'تكلفة رحلة المترو أو الترام 2 ر.ق، والتذكرة اليومية 6 ر.ق. أُبلغ عن توقف جزء من الترام في نوفمبر 2026.',
  },
];
