// Stations: © OpenStreetMap contributors (ODbL). Run times, first and last trains: Qatar Rail's station sheets.
// The headways, in minutes, are assumptions; docs/transit.md gives the reasons.
//
// A `path` is stops with the minutes between them, and `?` where those are not known. `out` and `back` are the first
// train from Saturday to Thursday, the first on Friday, and the last. A loop has no `back`, and shows `via` until there.
export const METRO = {
  feed: 'metro',
  lines: [
    { id: 'red', name: 'Red Line', name_ar: 'الخط الأحمر', colour: '#E2251C' },
    { id: 'green', name: 'Green Line', name_ar: 'الخط الأخضر', colour: '#009530' },
    { id: 'gold', name: 'Gold Line', name_ar: 'الخط الذهبي', colour: '#F9B428' },
  ],
  stops: [
    ['lusail-qnb', 'Lusail QNB', 'لوسيل QNB', 25.41504, 51.48774],
    ['qatar-university', 'Qatar University', 'جامعة قطر', 25.38234, 51.493],
    ['legtaifiya', 'Legtaifiya', 'لقطيفية', 25.3707, 51.52476],
    ['katara', 'Katara', 'كتارا', 25.3621, 51.52177],
    ['al-qassar', 'Al Qassar', 'القصار', 25.35014, 51.52387],
    ['decc', 'DECC', 'مركز المعارض', 25.32299, 51.5277],
    ['west-bay', 'West Bay QatarEnergy', 'الخليج الغربي', 25.31515, 51.51982],
    ['corniche', 'Corniche', 'الكورنيش', 25.30778, 51.51541],
    ['al-bidda', 'Al Bidda', 'البدع', 25.29126, 51.52008],
    ['msheireb', 'Msheireb', 'مشيرب', 25.28282, 51.52558],
    ['al-doha-al-jadeda', 'Al Doha Al Jadeda', 'الدوحة الجديدة', 25.27479, 51.53964],
    ['umm-ghuwailina', 'Umm Ghuwailina', 'أم غويلينة', 25.26941, 51.54944],
    ['al-matar-al-qadeem', 'Al Matar Al Qadeem', 'المطار القديم', 25.26334, 51.55803],
    ['oqba-ibn-nafie', 'Oqba Ibn Nafie', 'عقبة بن نافع', 25.24967, 51.56675],
    ['free-zone', 'Free Zone', 'المنطقة الحرة', 25.22847, 51.5783],
    ['ras-bu-fontas', 'Ras Bu Fontas', 'راس بو فنطاس', 25.21155, 51.58648],
    ['al-wakra', 'Al Wakra', 'الوكرة', 25.19314, 51.59626],
    ['hia-t1', 'Hamad International Airport T1', 'مطار حمد الدولي مبنى 1', 25.25704, 51.61486],
    ['al-riffa', 'Al Riffa Mall of Qatar', 'الرفاع', 25.32431, 51.34799],
    ['education-city', 'Education City', 'المدينة التعليمية', 25.31708, 51.4261],
    ['qatar-national-library', 'Qatar National Library', 'مكتبة قطر الوطنية', 25.31933, 51.44184],
    ['al-shaqab', 'Al Shaqab', 'الشقب', 25.30935, 51.45317],
    ['al-rayyan-al-qadeem', 'Al Rayyan Al Qadeem', 'الريان القديم', 25.3014, 51.46091],
    ['al-messila', 'Al Messila', 'المسيلة', 25.29316, 51.48401],
    ['hamad-hospital', 'Hamad Hospital', 'مستشفى حمد', 25.29055, 51.50053],
    ['the-white-palace', 'The White Palace', 'القصر الأبيض', 25.29243, 51.50602],
    ['al-mansoura', 'Al Mansoura', 'المنصورة', 25.27045, 51.53497],
    ['al-aziziyah', 'Al Aziziyah', 'العزيزية', 25.25763, 51.44418],
    ['sport-city', 'Sport City', 'المدينة الرياضية', 25.25937, 51.45246],
    ['al-waab', 'Al Waab QLM', 'الوعب', 25.26757, 51.46885],
    ['al-sudan', 'Al Sudan', 'السودان', 25.27271, 51.48513],
    ['joaan', 'Joaan', 'جوعان', 25.28071, 51.49693],
    ['al-sadd', 'Al Sadd', 'السد', 25.28251, 51.50501],
    ['bin-mahmoud', 'Bin Mahmoud', 'بن محمود', 25.28041, 51.51494],
    ['souq-waqif', 'Souq Waqif', 'سوق واقف', 25.28655, 51.53625],
    ['national-museum', 'National Museum', 'المتحف الوطني', 25.28469, 51.54934],
    ['ras-bu-abboud', 'Ras Bu Abboud', 'راس بو عبود', 25.27911, 51.571],
  ],
  services: [
    {
      line: 'red',
      headway: 12,
      out: ['05:34', '09:31', '24:53'],
      back: ['05:30', '09:30', '24:51'],
      path: `lusail-qnb 4 qatar-university 4 legtaifiya 2 katara 2 al-qassar 4 decc 2 west-bay 2 corniche 2
        al-bidda 2 msheireb 3 al-doha-al-jadeda 2 umm-ghuwailina 1 al-matar-al-qadeem 3 oqba-ibn-nafie 3
        free-zone 3 ras-bu-fontas 3 al-wakra`,
    },
    {
      line: 'red',
      headway: 12,
      out: ['05:40', '09:39', '24:45'],
      back: ['05:37', '09:39', '24:45'],
      path: `lusail-qnb 4 qatar-university 4 legtaifiya 2 katara 2 al-qassar 4 decc 2 west-bay 2 corniche 3
        al-bidda 2 msheireb 2 al-doha-al-jadeda 2 umm-ghuwailina 2 al-matar-al-qadeem 3 oqba-ibn-nafie 7
        hia-t1`,
    },
    {
      line: 'green',
      headway: 6,
      out: ['05:30', '09:30', '25:09'],
      back: ['05:30', '09:30', '25:37'],
      path: `al-riffa 7 education-city 3 qatar-national-library 2 al-shaqab 2 al-rayyan-al-qadeem 3 al-messila 3
        hamad-hospital 1 the-white-palace 3 al-bidda 2 msheireb 2 al-mansoura`,
    },
    {
      line: 'gold',
      headway: 6,
      out: ['05:34', '09:30', '25:08'],
      back: ['05:30', '09:30', '25:09'],
      path: `al-aziziyah 2 sport-city 3 al-waab 2 al-sudan 2 joaan 2 al-sadd 2 bin-mahmoud 2 msheireb 2 souq-waqif
        2 national-museum 3 ras-bu-abboud`,
    },
  ],
};

export const TRAM = {
  feed: 'tram',
  lines: [
    { id: 'pink', name: 'Pink Line', name_ar: 'الخط الوردي', colour: '#D64488' },
    { id: 'orange', name: 'Orange Line', name_ar: 'الخط البرتقالي', colour: '#DD722D' },
    { id: 'turquoise', name: 'Turquoise Line', name_ar: 'الخط الفيروزي', colour: '#4BA7A6' },
  ],
  stops: [
    ['t-legtaifiya', 'Legtaifiya', 'لقطيفية', 25.37083, 51.52491],
    ['t-marina-south', 'Marina South', 'المارينا - جنوب', 25.38559, 51.52695],
    ['t-marina-central', 'Marina Central', 'المارينا - سنترال', 25.38893, 51.52575],
    ['t-yacht-club', 'Yacht Club', 'نادي اليخوت', 25.39287, 51.5243],
    ['t-marina-north', 'Marina North', 'المارينا - شمال', 25.39723, 51.52273],
    ['t-tarfat-south', 'Tarfat South', 'طرفة - جنوب', 25.40203, 51.51882],
    ['t-tarfat-north', 'Tarfat North', 'طرفة - شمال', 25.40739, 51.51599],
    ['t-wadi', 'Wadi', 'وادي', 25.41019, 51.51217],
    ['t-seef-lusail-south', 'Seef Lusail South', 'سيف لوسيل - جنوب', 25.41309, 51.50968],
    ['t-seef-lusail-north', 'Seef Lusail North', 'سيف لوسيل - شمال', 25.42241, 51.50811],
    ['t-al-wessil', 'Al Wessil', 'الوسل', 25.40241, 51.50493],
    ['t-naifa', 'Naifa', 'نيفا', 25.40345, 51.49977],
    ['t-fox-hills-south', 'Fox Hills South', 'جبل ثعيلب - جنوب', 25.41205, 51.50086],
    ['t-downtown-lusail', 'Downtown Lusail', 'داون تاون لوسيل', 25.41655, 51.50104],
    ['t-al-khayl-street', 'Al Khayl Street', 'شارع الخيل', 25.42085, 51.50035],
    ['t-fox-hills-north', 'Fox Hills North', 'جبل ثعيلب - شمال', 25.42505, 51.49887],
    ['t-crescent-park-north', 'Crescent Park North', 'الحديقة الهلالية - شمال', 25.42888, 51.49676],
    ['t-rawdat-lusail', 'Rawdat Lusail', 'روضة لوسيل', 25.43277, 51.49215],
    ['t-erkiyah', 'Erkiyah', 'أركية', 25.42655, 51.4913],
    ['t-lusail-stadium', 'Lusail Stadium', 'استاد لوسيل', 25.41796, 51.49332],
    ['t-al-yasmeen', 'Al Yasmeen', 'الياسمين', 25.41065, 51.49498],
    ['t-lusail-qnb', 'Lusail QNB', 'لوسيل QNB', 25.414, 51.48777],
  ],
  services: [
    {
      line: 'pink',
      headway: 15,
      out: ['05:36', '14:36', '25:42'],
      back: ['05:06', '14:06', '25:15'],
      path: `t-legtaifiya 4 t-marina-south 1 t-marina-central 2 t-yacht-club 1 t-marina-north 2 t-tarfat-south ?
        t-tarfat-north ? t-wadi 2 t-seef-lusail-south 5 t-seef-lusail-north`,
    },
    {
      line: 'orange',
      headway: 15,
      out: ['05:30', '14:30', '25:34'],
      via: 't-al-yasmeen',
      path: `t-legtaifiya 4 t-marina-south 1 t-marina-central 2 t-yacht-club 1 t-marina-north 2 t-tarfat-south 4
        t-al-wessil 2 t-naifa 2 t-fox-hills-south 2 t-downtown-lusail 2 t-al-khayl-street 2 t-fox-hills-north
        1 t-crescent-park-north 2 t-rawdat-lusail 3 t-erkiyah 3 t-lusail-stadium 5 t-al-yasmeen 3 t-naifa 2
        t-al-wessil 3 t-tarfat-south 2 t-marina-north 2 t-yacht-club 1 t-marina-central 2 t-marina-south 4
        t-legtaifiya`,
    },
    {
      line: 'turquoise',
      headway: 15,
      out: ['05:03', '14:03', '25:14'],
      via: 't-rawdat-lusail',
      path: `t-lusail-qnb ? t-al-yasmeen 4 t-fox-hills-south 2 t-downtown-lusail 2 t-al-khayl-street 2
        t-fox-hills-north 1 t-crescent-park-north 3 t-rawdat-lusail 3 t-erkiyah 3 t-lusail-stadium ?
        t-lusail-qnb`,
    },
  ],
};
