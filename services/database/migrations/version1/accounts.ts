import { defineAccountTable } from "./definitions";

export const ACCOUNT_STATEMENTS = [
  `create table accounts (
    id text primary key,
    username text not null,
    usernameKey text not null unique,
    passwordHash text not null,
    salt text not null,
    recoveryHash text not null,
    recoverySalt text not null,
    shouldStaySignedIn integer not null default 0,
    failedAttemptCount integer not null default 0,
    lastFailedAt text,
    lastOpenedAt text not null,
    lastBackupAt text,
    firstUnsavedChangeAt text,
    createdAt text not null
  ) strict`,
  "create table deviceSettings (id text primary key, value text not null) strict",
  defineAccountTable("accountSettings", "value text not null check (json_valid(value))"),
  "create table pendingAccountDeletions (id text primary key) strict",
  `create table restoreCopies (
    accountId text primary key references accounts (id) on delete cascade,
    version integer not null check (version >= 1),
    createdAt text not null,
    taskCount integer not null check (taskCount >= 0),
    recordCount integer not null check (recordCount >= 0),
    fileSizeBytes integer not null check (fileSizeBytes >= 0),
    filePaths text not null check (json_type(filePaths) = 'array')
  ) strict`,
  `create table restoreCopyRecords (
    accountId text not null references restoreCopies (accountId) on delete cascade,
    recordIndex integer not null check (recordIndex >= 0),
    content text not null,
    primary key (accountId, recordIndex)
  ) strict`,
];
