export const EMERGENCY_SERVICES = [
  { id: '91c3ad2b-305c-510a-b7f5-29e63a8944c8', kind: 'ambulance', number: '999' },
  { id: '401d595a-0fe2-576c-89b8-43a9ffb4b53a', kind: 'police', number: '999' },
  { id: '24e430dc-866b-5131-8207-af490856e3a8', kind: 'fire', number: '999' },
];
