-- The cursor of a sorted list is the sort key of the next row, as a JSON array. One in any other form, as a device
-- that ran release 0.1.0 may hold, starts the list again.
create function private.sort_key(after text) returns jsonb
language sql immutable return case when after like '[%' then after::jsonb end;
