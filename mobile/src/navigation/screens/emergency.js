import Emergency from '../../screens/guide/emergency';

export default [{ name: 'Emergency', path: 'emergency', title: 'emergency.title', component: Emergency }];
