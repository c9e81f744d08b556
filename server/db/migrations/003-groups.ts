export const groups = `
	alter table conversations add epoch bigint not null default 0;

	-- The order of joining, which joined_at can't give for people added together.
	alter table memberships add seat smallint;

	alter table messages add is_roster boolean;
`;
