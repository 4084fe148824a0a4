// Runs the Expo CLI without telemetry, and without contacting Expo's servers or needing an account.
process.env.EXPO_NO_TELEMETRY = '1';
process.env.EXPO_OFFLINE ??= '1';

require('expo/bin/cli');
