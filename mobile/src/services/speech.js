import * as Speech from 'expo-speech';

/** A browser that has no voices never answers the question of which it has. */
const VOICES_WAIT_MS = 1500;
const RATE = 0.85;

// A browser reports words that were cut short as an error, so only the latest are listened to.
let speaking;

/** Resolves to false where the device has no Arabic voice, since another voice would make nonsense of the words. */
export async function speakArabic(words, onError) {
  const late = new Promise((resolve) => setTimeout(resolve, VOICES_WAIT_MS, []));
  const voices = await Promise.race([Speech.getAvailableVoicesAsync(), late]).catch(() => []);
  const voice = voices.find(({ language }) => /^ar\b/i.test(language.replace('_', '-')));
  if (!voice) return false;
  await stopSpeaking();
  const failed = () => speaking === failed && onError();
  speaking = failed;
  Speech.speak(words, { language: voice.language, voice: voice.identifier, rate: RATE, onError: failed });
  return true;
}

export function stopSpeaking() {
  speaking = undefined;
  return Speech.stop().catch(() => {});
}
