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
    createdAt text not null
  ) strict`,
  "create table deviceSettings (id text primary key, value text not null) strict",
  defineAccountTable("accountSettings", "value text not null check (json_valid(value))"),
];
