-- An account that was imported as archived still takes its history from journal and budget files.
alter table accounts add column came_archived boolean not null default false;

-- With a BEFORE trigger, PostgreSQL counts every update as one of the generated key, code_key.
-- Marking an account as used would then wait for any open transaction whose lines name it.
drop trigger needed_by_open_order on accounts;
create trigger needed_by_open_order after update of archived on accounts
for each row when (new.archived and not old.archived)
execute function refuse_archiving_for_open_order('expense_account_id');
