import * as service from '../controllers/service.controller.js';

export default [
  {
    method: 'get',
    path: '/health',
    access: 'guest',
    summary: '200 when the database answers. `overdue` names mail, pushes or jobs that are late',
    handle: service.health,
  },
  { method: 'get', path: '/operator', access: 'guest', summary: 'Who runs this service', handle: service.operator },
];
