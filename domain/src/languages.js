export const LANGUAGES = ['en', 'de'];
