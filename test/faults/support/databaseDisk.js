// On a full disk only the writes that extend a file fail. Each table reaches that point at its own
// time, and an update often reuses the space of its page.
export const INSERTS = ['INSERT'];
export const ALL_WRITES = ['INSERT', 'UPDATE', 'DELETE'];

const INSTALL_STATEMENTS = `
  create schema faults;
  create table faults.disk as select '{}'::text[] as "failingOperations", '%' as "tablePattern";

  create function faults.check_disk() returns trigger language plpgsql as $$ begin
    if exists (
      select from faults.disk
      where tg_op = any("failingOperations") and tg_table_name like "tablePattern"
    ) then
      raise disk_full using message = 'could not extend file: No space left on device';
    end if;
    return null;
  end $$;

  do $$ declare target record; begin
    for target in select * from pg_tables where schemaname in ('public', 'graphile_worker') loop
      execute format(
        'create trigger check_disk after insert or update or delete on %I.%I
          for each row execute function faults.check_disk()',
        target.schemaname, target.tablename);
    end loop;
  end $$`;

/** Adds triggers to the test server's own database, which raise error 53100 while it is "full". */
export async function installDatabaseDisk({ runQuery }) {
  await runQuery(INSTALL_STATEMENTS);
  const fillDisk = (failingOperations, tablePattern = '%') =>
    runQuery('update faults.disk set "failingOperations" = $1, "tablePattern" = $2', [
      failingOperations,
      tablePattern,
    ]);
  return { fillDisk, freeDisk: () => fillDisk([]) };
}
