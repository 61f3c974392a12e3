-- A sentence is written for each reader, so a search is of the names and numbers in it.
alter table activity add column search text not null
  generated always as (lower(jsonb_path_query_array(params, '$.*')::text)) stored;
call make_searchable('activity');

alter table notifications add column search text not null
  generated always as (lower(jsonb_path_query_array(params, '$.*')::text)) stored;
