// Hermes has neither Intl.PluralRules, which Arabic plurals need, nor crypto, which uuid needs.
import 'intl-pluralrules';
import { getRandomValues } from 'expo-crypto';

globalThis.crypto ??= { getRandomValues };
