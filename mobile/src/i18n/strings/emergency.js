export default {
  emergency: { title: ['Health & emergency', 'الصحة والطوارئ'] },
  map: {
    title: ['Map', 'الخريطة'],
    sketch: ['Sketch map, north at the top', 'خريطة تقريبية، الشمال في الأعلى'],
    you: ['You', 'أنت'],
    list: ['On this map', 'على هذه الخريطة'],
    andMore: ['{{name}}, and {{more}} more', '{{name}}، و{{more}} أخرى'],
    zoomIn: ['Zoom in', 'تكبير'],
    zoomOut: ['Zoom out', 'تصغير'],
    showAll: ['Show everything', 'عرض الكل'],
    scale: ['Scale: {{distance}}', 'مقياس الرسم: {{distance}}'],
    metres: ['{{metres}} m', '{{metres}} م'],
    credit: ['Sketch · © OpenStreetMap', 'رسم تقريبي · © OpenStreetMap'],
    point: ['Marked point', 'النقطة المحددة'],
    noPoint: ['This link holds no position', 'لا يحتوي هذا الرابط على موقع'],
    ride: ['Ride', 'سيارة أجرة'],
  },
};
