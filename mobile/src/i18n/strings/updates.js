export default {
  notifications: {
    turnOn: ['Turn on notifications', 'تفعيل الإشعارات'],
    notNow: ['Not now', 'ليس الآن'],
  },
};
