// Expo loads `.env` before it evaluates this file. `config/app-settings.ts` validates the values.
module.exports = ({ config }) => ({
  ...config,
  extra: {
    settings: {
      FIREBASE_API_KEY: process.env.FIREBASE_API_KEY,
      FIREBASE_PROJECT_ID: process.env.FIREBASE_PROJECT_ID,
      FIREBASE_APP_ID: process.env.FIREBASE_APP_ID,
      SIGN_IN_METHODS: process.env.SIGN_IN_METHODS,
    },
  },
});
