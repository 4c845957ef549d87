-- Run once per PostgreSQL cluster, as a superuser. A dump does not contain roles.

CREATE ROLE splitline_app NOLOGIN;
CREATE ROLE splitline_directory NOLOGIN;

-- Owns the database and is the role in DATABASE_URL.
CREATE ROLE splitline LOGIN IN ROLE splitline_app, splitline_directory;

-- Row-level security applies to the owner too, so pg_dump needs a role that bypasses it.
CREATE ROLE splitline_backup LOGIN BYPASSRLS IN ROLE pg_read_all_data;
