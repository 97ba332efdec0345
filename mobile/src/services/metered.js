import NetInfo from '@react-native-community/netinfo';

/** Whether data may cost money, as on a mobile network or another phone's hotspot. */
export async function isMetered() {
  const { type, details } = await NetInfo.fetch();
  return type === 'cellular' || Boolean(details?.isConnectionExpensive);
}
