-- Like a change of the chart, a change of currency or year waits for a long import where no
-- posting queues behind it. Triggers run by name, so this one precedes frozen_once_used.
create function await_long_posting() returns trigger language plpgsql as $$
begin
  perform pg_advisory_xact_lock_shared(hashtextextended('long posting ' || new.id, 0));
  return new;
end $$;
create trigger awaits_long_posting before update on orgs for each row
when (new.currency <> old.currency or new.fiscal_start_month <> old.fiscal_start_month)
execute function await_long_posting();
