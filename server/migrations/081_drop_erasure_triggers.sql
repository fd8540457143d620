-- workflows/accounts/delete-account.ts erases all of an account's data.
DROP FUNCTION erase_discovery_data, erase_user_teams, erase_user_reviews CASCADE;
