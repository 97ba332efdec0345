import { zipOf } from './zip.js';

/** A made-up bus network north of Doha, clear of the metro, that runs on every date. */
export const SAMPLE_FEED = {
  'agency.txt': `agency_name,agency_timezone
Sample Buses,Asia/Qatar
`,
  'stops.txt': `stop_id,stop_name,stop_lat,stop_lon,location_type,parent_station
west,West Gate,25.70000,51.40000,,
well,Old Well,25.70000,51.41000,,
hub,"Hub, Central",25.70000,51.44000,1,
hub-a,Bay A,25.70000,51.44000,0,hub
hub-b,Bay B,25.70250,51.44000,0,hub
hub-door,,,,2,hub
north,North Beach,25.75000,51.44000,,
`,
  'routes.txt': `route_id,route_short_name,route_long_name,route_type,route_color
b1,B1,West Gate to the Hub,3,009530
b2,,Beach Shuttle,700,
`,
  'calendar.txt': `service_id,monday,tuesday,wednesday,thursday,friday,saturday,sunday,start_date,end_date
work,1,1,1,1,0,0,1,20200101,29991231
daily,1,1,1,1,1,1,1,20200101,29991231
`,
  'trips.txt': `route_id,service_id,trip_id,trip_headsign
b1,work,morning,
b1,work,night,Hub by night
b2,daily,shuttle,
`,
  'stop_times.txt': `trip_id,arrival_time,departure_time,stop_id,stop_sequence,pickup_type,drop_off_type
morning,9:50:00,9:50:00,west,1,,
morning,,,well,2,,
morning,10:10:00,10:10:00,hub-a,3,,
night,24:40:00,24:40:00,west,1,,
night,24:45:00,24:45:00,well,2,1,
night,25:00:00,25:00:00,hub-a,3,,
shuttle,00:00:00,00:00:00,hub-b,1,,
shuttle,00:12:00,00:12:00,north,2,,
`,
  'frequencies.txt': `trip_id,start_time,end_time,headway_secs,exact_times
shuttle,10:09:00,10:30:00,420,1
`,
  'translations.txt': `table_name,field_name,language,translation,record_id,field_value
stops,stop_name,ar,البوابة الغربية,west,
stops,stop_name,ar-QA,المحطة المركزية,,"Hub, Central"
routes,route_long_name,ar,حافلة الشاطئ,b2,
`,
};

/** The sample as an upload's `file`, with some of its files replaced, or removed by null. */
export const sampleUpload = (changes) => ({ name: 'feed.zip', bytes: zipOf({ ...SAMPLE_FEED, ...changes }) });
