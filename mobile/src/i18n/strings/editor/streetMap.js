export default {
  streetMap: {
    title: ['Street map', 'خريطة الشوارع'],
    none: ['No street map yet', 'لا توجد خريطة شوارع بعد'],
    missing: [
      'Visitors see a map with no streets, and their travel times come from straight lines. One OpenStreetMap file adds streets, directions, addresses and more places.',
      'يرى الزوار خريطة بلا شوارع، وتُحسب أزمنة تنقلهم بخطوط مستقيمة. ملف واحد من OpenStreetMap يضيف الشوارع والاتجاهات والعناوين ومزيدًا من الأماكن.',
    ],
    import: ['Import a map', 'استيراد خريطة'],
    hint: [
      'An OpenStreetMap extract (.osm.pbf) of up to {{megabytes}} MB. Qatar’s is at download.openstreetmap.fr/extracts/asia. You see a preview before anything changes, and importing takes a minute or two.',
      'مستخرج من OpenStreetMap بصيغة PBF حتى {{megabytes}} ميغابايت. مستخرج قطر في download.openstreetmap.fr/extracts/asia. تظهر لك معاينة قبل أي تغيير، ويستغرق الاستيراد دقيقة أو دقيقتين.',
    ],
    inUse: [
      'Imported {{at}}. Each phone downloads {{megabytes}} MB.',
      'استُوردت {{at}}. ينزّل كل هاتف {{megabytes}} ميغابايت.',
    ],
    confirm: ['Import this map', 'استيراد هذه الخريطة'],
    streets: ['Streets', 'الشوارع'],
    counts: {
      drive_km: ['Kilometres to drive', 'كيلومترات للقيادة'],
      walk_km: ['Kilometres to walk', 'كيلومترات للمشي'],
      street_names: ['Street names', 'أسماء الشوارع'],
      districts: ['Districts and towns', 'الأحياء والمدن'],
      turn_restrictions: ['Turn restrictions', 'قيود الانعطاف'],
    },
  },
  errors: {
    bad_map: ['Nothing was imported.', 'لم يُستورد شيء.'],
    map_too_large: [
      'This extract is too large. Use one of a single small country, of up to {{megabytes}} MB.',
      'هذا المستخرج كبير جدًا. استخدم مستخرجًا لبلد صغير واحد حتى {{megabytes}} ميغابايت.',
    ],
    not_pbf: [
      'This is not an OpenStreetMap extract in PBF form. Its name should end in .osm.pbf.',
      'هذا ليس مستخرجًا من OpenStreetMap بصيغة PBF.',
    ],
    cut_off: ['The extract is cut off or damaged. Download it again.', 'المستخرج مبتور أو تالف. نزّله من جديد.'],
    no_roads: ['The extract has no roads.', 'لا طرق في هذا المستخرج.'],
  },
};
