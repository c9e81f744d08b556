export const privacy = `
	alter table users add contacts_only boolean not null default false;
`;
