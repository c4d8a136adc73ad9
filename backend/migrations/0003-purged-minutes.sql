-- The tombstone of deleted minutes outlives their content, since the history of items refers to it.
alter table minutes add "purgedAt" timestamptz;
