export default {
  streets: {
    offered: [
      'Get Qatar’s streets, for maps and directions with no signal. It takes {{megabytes}} MB of data, and you may be paying for this connection.',
      'نزّل شوارع قطر لتعمل الخرائط والاتجاهات دون إشارة. يستهلك ذلك {{megabytes}} ميغابايت، وقد تكون بيانات هذا الاتصال مدفوعة.',
    ],
    fetching: ['Downloading the street map ({{megabytes}} MB)…', 'جارٍ تنزيل خريطة الشوارع ({{megabytes}} ميغابايت)…'],
    failed: [
      'The street map ({{megabytes}} MB) could not be downloaded. Check your signal and free space.',
      'تعذّر تنزيل خريطة الشوارع ({{megabytes}} ميغابايت). تحقق من الإشارة ومن المساحة المتاحة.',
    ],
    download: ['Download the map', 'تنزيل الخريطة'],
  },
};
