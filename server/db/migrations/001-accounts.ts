export const accounts = `
	create table users (
		id uuid primary key default gen_random_uuid(),
		secure_id text not null unique,
		display_name text,
		avatar_key uuid unique,
		public_key text not null,
		created_at timestamptz not null default now()
	);

	create table sessions (
		user_id uuid primary key references users on delete cascade,
		token_hash text not null unique
	);

	create table challenges (
		user_id uuid primary key references users on delete cascade,
		challenge text not null,
		expires_at timestamptz not null
	);

	create table push_tokens (
		user_id uuid primary key references users on delete cascade,
		token text not null,
		platform text not null check (platform in ('ios', 'android'))
	);

	create table contacts (
		owner_id uuid references users on delete cascade,
		contact_id uuid references users on delete cascade,
		blocked boolean not null default false,
		added_at timestamptz,
		primary key (owner_id, contact_id)
	);
	create index on contacts (contact_id, owner_id);

	-- Avatars that are out of use and may still be in the blob store.
	create table retired_blobs (key uuid primary key);
`;
