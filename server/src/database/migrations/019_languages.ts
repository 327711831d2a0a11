export const LANGUAGES_SQL = `
alter table users
  add column locale text not null default 'en',
  add column is_locale_chosen boolean not null default false;
`;
