export const prekeys = `
	create table signed_prekeys (
		user_id uuid primary key references users on delete cascade,
		key_id text not null,
		public_key text not null,
		signature text not null
	);

	create table one_time_prekeys (
		user_id uuid references users on delete cascade,
		key_id text,
		public_key text not null,
		signature text not null,
		primary key (user_id, key_id)
	);
`;
