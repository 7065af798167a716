// Hermes lacks `crypto.getRandomValues`, which uuid needs, and `Intl.PluralRules`, which i18next
// needs. An entry point imports this module before any other.
import 'react-native-get-random-values';
import 'intl-pluralrules';
